import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";

import MoneyField from "@/components/MoneyField";
import SelectField from "@/components/SelectField";
import Stepper from "@/components/Stepper";

import renderComponent from "./renderComponent";

function renderField(Field, initialValue, fieldProps) {
  const onChange = jest.fn();
  function ControlledField() {
    const [value, setValue] = useState(initialValue);
    onChange.mockImplementation(setValue);
    return <Field label="Field" value={value} onChange={onChange} {...fieldProps} />;
  }
  renderComponent(<ControlledField />);
  return onChange;
}

describe("MoneyField", () => {
  test("shows paise as rupees", () => {
    renderField(MoneyField, 120_000);
    expect(screen.getByLabelText("Field")).toHaveDisplayValue("1,200");
  });

  test("reports typed rupees as paise and keeps the typed text", () => {
    const onChange = renderField(MoneyField, null);
    fireEvent.changeText(screen.getByLabelText("Field"), "९५०");
    expect(onChange).toHaveBeenLastCalledWith(95_000);
    expect(screen.getByLabelText("Field")).toHaveDisplayValue("९५०");
  });

  test("says how to type an amount that it cannot read", () => {
    const onChange = renderField(MoneyField, 80_000);
    fireEvent.changeText(screen.getByLabelText("Field"), "8-00");
    expect(onChange).toHaveBeenLastCalledWith(null);
    expect(screen.getByRole("alert")).toHaveTextContent(/Type the amount in numbers/);
  });
});

describe("Stepper", () => {
  test("stops at its maximum", () => {
    const onChange = renderField(Stepper, 199, { min: 1, max: 200 });
    fireEvent.press(screen.getByRole("button", { name: "Increase: Field" }));
    expect(onChange).toHaveBeenLastCalledWith(200);
    expect(screen.getByRole("button", { name: "Increase: Field" })).toBeDisabled();
  });

  test("stays empty while the user replaces the number", () => {
    renderField(Stepper, 8, { min: 1 });
    fireEvent.changeText(screen.getByLabelText("Field"), "");
    expect(screen.getByLabelText("Field")).toHaveDisplayValue("");
  });
});

describe("SelectField", () => {
  test("shows the chosen option and closes its sheet", () => {
    renderField(SelectField, null, { options: [{ value: "a", label: "Baner Villa" }] });
    fireEvent.press(screen.getByRole("button", { name: "Field: Choose" }));
    fireEvent.press(screen.getByRole("radio", { name: "Baner Villa" }));
    expect(screen.getByRole("button", { name: "Field: Baner Villa" })).toBeOnTheScreen();
    expect(screen.queryByRole("radio")).toBeNull();
  });
});
