import SkillPicker from "../SkillPicker";
import useFormField from "./useFormField";

export default function FormSkillPicker(props) {
  const { field, fieldProps } = useFormField(props);
  return <SkillPicker onChange={field.onChange} {...fieldProps} />;
}
