import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import FormOptionGroup from "@/components/form/FormOptionGroup";
import FormTextField from "@/components/form/FormTextField";
import Screen from "@/components/Screen";

import useTicketForm from "../hooks/useTicketForm";

/** The frame of the three ticket forms. `topics` is `[{ label, icon }]`; a label is its value. */
export default function TicketFormScreen({ title, topics, bodyLabel, buildRequest, children }) {
  const { t } = useTranslation();
  const { control, isPending, submit } = useTicketForm(buildRequest);

  return (
    <Screen
      title={title}
      back
      footer={<Button label={t("common.send")} icon="send" loading={isPending} onPress={submit} />}
    >
      {children}
      {topics ? (
        <FormOptionGroup
          control={control}
          name="topic"
          rules={{
            validate: (topic, { body }) => Boolean(topic || body) || t("common.choiceRequired"),
          }}
          label={t("support.topicLabel")}
          options={topics.map((topic) => ({ ...topic, value: topic.label }))}
        />
      ) : null}
      <FormTextField
        control={control}
        name="body"
        label={bodyLabel}
        hint={t("support.bodyHint")}
        multiline
      />
    </Screen>
  );
}
