import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";

import { DateField, Sheet, TextField } from "@/components/kit";
import { storeLanguageChoice } from "@/i18n/languageChoice";

import { renderInApp } from "../../support/renderInApp";

const mockLocales = [{ languageTag: "en-US", regionCode: "US" }];
jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  useLocales: () => mockLocales,
  useCalendars: () => [{ firstWeekday: 1 }]
}));

afterEach(async () => {
  jest.restoreAllMocks();
  await AsyncStorage.clear();
});

const systemPicker = () => screen.UNSAFE_queryByType("DateTimePickerModal");

async function openDateField(os, language) {
  jest.replaceProperty(Platform, "OS", os);
  await storeLanguageChoice(language);
  const onChange = jest.fn();
  await renderInApp(<DateField label="Day" value="2027-03-04" onChange={onChange} />);
  fireEvent.press(screen.getByRole("button"));
  return onChange;
}

test("iOS is given the app's language for its date wheels", async () => {
  await openDateField("ios", "es");
  expect(systemPicker().props).toMatchObject({ isVisible: true, locale: "es-US", confirmTextIOS: "Listo" });
});

test("Android keeps its own date dialog while it speaks the app's language", async () => {
  await openDateField("android", "en");
  expect(systemPicker().props.isVisible).toBe(true);
});

test("Android in another language gets the app's calendar, from the phone's first weekday", async () => {
  const onChange = await openDateField("android", "es");
  expect(systemPicker()).toBeNull();
  expect(screen.getByText("marzo de 2027")).toBeTruthy();
  expect(screen.getAllByText(/^[A-Z]$/)[0]).toHaveTextContent("D");
  fireEvent.press(screen.getByText("9"));
  expect(onChange).toHaveBeenCalledWith("2027-03-09");
});

test("on Android a sheet's field takes the focus only once its window is shown", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  await renderInApp(
    <Sheet visible title="Notes" onClose={jest.fn()}>
      <TextField autoFocus label="Note" />
    </Sheet>
  );
  expect(screen.getByLabelText("Note").props.autoFocus).toBe(false);
  fireEvent(screen.UNSAFE_getByType(Modal), "show");
  expect(screen.getByLabelText("Note").props.autoFocus).toBe(true);
});

test("on iOS a sheet over a sheet is not a second modal", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  await renderInApp(
    <Sheet visible title="Notes" onClose={jest.fn()}>
      <Sheet visible title="Discard?" onClose={jest.fn()} />
    </Sheet>
  );
  expect(screen.getByText("Discard?")).toBeTruthy();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});
