import OptionGroup from "../OptionGroup";
import useFormField from "./useFormField";

export default function FormOptionGroup(props) {
  const { field, fieldProps } = useFormField(props);
  return <OptionGroup onChange={field.onChange} {...fieldProps} />;
}
