import { useState } from "react";

import Composer from "@/components/Composer";

import useDraft from "../hooks/useDraft";
import PhotoSheet from "./PhotoSheet";

/** `onSend({ body?, photoPath? })` resolves to whether the message was queued. */
export default function ChatComposer({ threadId, onSend }) {
  const [draft, setDraft] = useDraft(threadId);
  const [isAttaching, setIsAttaching] = useState(false);

  async function sendDraft() {
    setDraft("");
    if (!(await onSend({ body: draft.trim() }))) setDraft(draft);
  }

  return (
    <>
      <Composer
        value={draft}
        onChangeText={setDraft}
        onSend={sendDraft}
        onAttach={() => setIsAttaching(true)}
      />
      {isAttaching ? (
        <PhotoSheet
          onSend={(photoPath) => onSend({ photoPath })}
          onClose={() => setIsAttaching(false)}
        />
      ) : null}
    </>
  );
}
