import SegmentedControl from "../SegmentedControl";
import useFormField from "./useFormField";

export default function FormSegmentedControl(props) {
  const { field, fieldProps } = useFormField(props);
  return <SegmentedControl onChange={field.onChange} {...fieldProps} />;
}
