"use dom";

import { useEffect, useEffectEvent } from "react";

import { messageOf } from "../model/failure";
import type { PdfEngineProps } from "../services/pdfEngine";
import { answerRequest } from "./answerRequest";

async function serveJobs({ takeJob, finishJob, readRange }: PdfEngineProps): Promise<void> {
  for (;;) {
    const { id, request } = await takeJob();
    const outcome = await answerRequest(request, readRange).then(
      (answer) => ({ answer }),
      (error) => ({ error: messageOf(error) }),
    );
    await finishJob(id, outcome);
  }
}

export default function PdfEngine(props: PdfEngineProps): null {
  const serve = useEffectEvent(() => void serveJobs(props));
  useEffect(() => serve(), []);
  return null;
}
