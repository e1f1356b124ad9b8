import useShareDownload from "@/hooks/useShareDownload";

const WORK_RECORD = {
  path: "/me/work-record.pdf",
  fileName: "sahul-work-record.pdf",
  mimeType: "application/pdf",
};

export default function useShareWorkRecord() {
  const { mutate, isPending } = useShareDownload();
  return { shareWorkRecord: () => mutate(WORK_RECORD), isSharing: isPending };
}
