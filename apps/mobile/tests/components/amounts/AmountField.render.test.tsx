import { act, fireEvent, screen } from "@testing-library/react-native";
import { Controller, useForm } from "react-hook-form";

import { AmountField } from "@/components/amounts/AmountField";
import { MoneyField } from "@/components/amounts/MoneyField";

import { renderInApp } from "../../support/renderInApp";

const LABEL = "Amount";
const input = () => screen.getByLabelText(LABEL);
const type = (text) => fireEvent.changeText(input(), text);
const leave = () => act(async () => fireEvent(input(), "blur"));

/** Renders the field inside react-hook-form, and gives the form. */
async function renderForm(Field, props, amount) {
  const rendered = jest.fn();
  function Form() {
    const form = useForm({ defaultValues: { amount } });
    rendered(form);
    return (
      <Controller
        control={form.control}
        name="amount"
        render={({ field }) => <Field {...field} label={LABEL} {...props} />}
      />
    );
  }
  await renderInApp(<Form />);
  return rendered.mock.lastCall[0];
}

test("it echoes what it understood, and tidies the text only when left", async () => {
  const form = await renderForm(AmountField, { kind: "chips", bigBlind: 400 }, null);
  type("30bb");
  expect(form.getValues("amount")).toBe(12_000);
  expect(screen.getByText("12,000 chips · 30 BB")).toBeTruthy();
  expect(input().props.value).toBe("30bb");
  await leave();
  expect(input().props.value).toBe("12,000");
});

test("unreadable text is kept, holds no stale amount, and becomes an error when left", async () => {
  const form = await renderForm(AmountField, { kind: "chips" }, 500);
  type("12.5");
  expect(form.getValues("amount")).toBeNaN();
  expect(screen.queryByRole("alert")).toBeNull();
  await leave();
  expect(screen.getByRole("alert")).toHaveTextContent("Chips are whole numbers.");
  expect(input().props.value).toBe("12.5");
  type("");
  expect(form.getValues("amount")).toBeNull();
});

test("a value set from outside, as by a slider, replaces what was typed", async () => {
  const form = await renderForm(AmountField, { kind: "bb" }, null);
  type("2,5x?");
  await act(async () => form.setValue("amount", 3.5));
  expect(input().props.value).toBe("3.5");
});

test("money is kept as a record's two-decimal string", async () => {
  const form = await renderForm(MoneyField, { currency: "USD" }, "1234.50");
  expect(input().props.value).toBe("1,234.50");
  type("19.99+0.3");
  expect(form.getValues("amount")).toBe("20.29");
  type("1.000");
  expect(form.getValues("amount")).toBe("NaN");
  expect(input().props.value).toBe("1.000");
});
