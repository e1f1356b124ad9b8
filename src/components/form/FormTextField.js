import TextField from "../TextField";
import useFormField from "./useFormField";

export default function FormTextField(props) {
  const { field, fieldProps } = useFormField(props);
  return (
    <TextField
      ref={field.ref}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...fieldProps}
    />
  );
}
