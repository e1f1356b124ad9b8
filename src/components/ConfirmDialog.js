import { useTranslation } from "react-i18next";

import Button from "./Button";
import Dialog from "./Dialog";
import IconTile from "./IconTile";

export default function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  icon = destructive ? "warning" : "help",
  loading = false,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();

  return (
    <Dialog
      visible={visible}
      onClose={onCancel}
      illustration={<IconTile icon={icon} tone={destructive ? "red" : "orange"} size={64} round />}
      title={title}
      message={message}
    >
      <Button
        label={confirmLabel ?? t("common.confirm")}
        variant={destructive ? "danger" : "primary"}
        loading={loading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t("common.goBack")}
        variant="secondary"
        disabled={loading}
        onPress={onCancel}
      />
    </Dialog>
  );
}
