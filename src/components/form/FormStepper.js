import Stepper from "../Stepper";
import useFormField from "./useFormField";

export default function FormStepper(props) {
  const { field, fieldProps } = useFormField(props);
  return <Stepper ref={field.ref} onChange={field.onChange} {...fieldProps} />;
}
