import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Column from "@/components/Column";
import Icon from "@/components/Icon";
import ListenButton from "@/components/ListenButton";
import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import useMe from "@/hooks/useMe";

import { getAnswers } from "../lib/answers";

export default function AnswerList() {
  const { t } = useTranslation();
  const { role } = useMe();
  const [expandedTopic, setExpandedTopic] = useState(null);

  return (
    <ListGroup>
      {getAnswers(role).map(({ topic, icon, tone }) => {
        const isExpanded = topic === expandedTopic;
        const answer = t(`support.answer.${topic}`);
        return (
          <Column key={topic} gap="sm">
            <ListRow
              icon={icon}
              tone={tone}
              title={t(`support.question.${topic}`)}
              chevron={false}
              right={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="muted" />}
              aria-expanded={isExpanded}
              onPress={() => setExpandedTopic(isExpanded ? null : topic)}
            />
            {isExpanded ? (
              <>
                <AppText>{answer}</AppText>
                <ListenButton text={answer} />
              </>
            ) : null}
          </Column>
        );
      })}
    </ListGroup>
  );
}
