import { useEffect, useRef } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Keyboard } from "react-native";

import { colors } from "@/assets/theme";
import Button from "@/components/Button";
import Column from "@/components/Column";
import Icon from "@/components/Icon";
import Notice from "@/components/Notice";
import TextField from "@/components/TextField";
import { useServices } from "@/services/ServicesContext";

import useNearestPinCode from "../hooks/useNearestPinCode";
import usePinCode, { PIN_CODE_LENGTH } from "../hooks/usePinCode";

function formatPlace({ locality, district, state }) {
  return [...new Set([locality, district, state])].join(", ");
}

/**
 * A react-hook-form PIN code input that shows the locality and can use the phone's location.
 * `onResolved(place)` is called whenever the value, the initial one too, resolves to a place.
 */
export default function PinCodeField({
  control,
  name = "pinCode",
  label,
  rules,
  hasLocationButton = true,
  onResolved,
}) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { field, fieldState } = useController({ control, name, rules });
  const { data: place, error, isLoading } = usePinCode(field.value);
  const nearest = useNearestPinCode(field.onChange);
  const needsSettings = ["blocked", "disabled"].includes(nearest.locationErrorCode);
  // The lookup is a convenience: when it fails for another reason, saving still checks the PIN code.
  const lookupError = error && !error.isRetryable ? error.message : undefined;

  const onResolvedRef = useRef(onResolved);
  useEffect(() => {
    onResolvedRef.current = onResolved;
  });
  useEffect(() => {
    if (place) onResolvedRef.current?.(place);
  }, [place]);

  function handleChangeText(digits) {
    if (nearest.isError) nearest.reset();
    const pinCode = digits.slice(0, PIN_CODE_LENGTH);
    // The keyboard would cover the locality under the field.
    if (pinCode.length === PIN_CODE_LENGTH && pinCode !== field.value) Keyboard.dismiss();
    field.onChange(pinCode);
  }

  return (
    <Column gap="sm">
      <TextField
        ref={field.ref}
        label={label ?? t("profile.pinCode")}
        icon="location"
        numeric
        autoComplete="postal-code"
        value={field.value}
        onChangeText={handleChangeText}
        onBlur={field.onBlur}
        error={fieldState.error?.message ?? lookupError}
        hint={place && formatPlace(place)}
        right={
          isLoading ? (
            <ActivityIndicator color={colors.primary} aria-label={t("common.loading")} />
          ) : (
            place && <Icon name="checkmark-circle" color="success" />
          )
        }
      />
      {hasLocationButton ? (
        <Button
          variant="tonal"
          size="small"
          icon="locate"
          label={t("profile.useMyLocation")}
          loading={nearest.isPending}
          onPress={() => nearest.mutate()}
        />
      ) : null}
      {nearest.locationErrorCode ? (
        <Notice
          tone="amber"
          message={t(`profile.locationError.${nearest.locationErrorCode}`)}
          actionLabel={needsSettings ? t("common.openSettings") : undefined}
          onAction={() => location.openSettings(nearest.locationErrorCode)}
        />
      ) : null}
    </Column>
  );
}
