// The phones' picker draws nothing in a browser, and a browser's own ignores the app's language.
export { CalendarSheet as DatePicker } from "./CalendarSheet";
