import MoneyField from "../MoneyField";
import useFormField from "./useFormField";

export default function FormMoneyField(props) {
  const { field, fieldProps } = useFormField(props);
  return (
    <MoneyField ref={field.ref} onChange={field.onChange} onBlur={field.onBlur} {...fieldProps} />
  );
}
