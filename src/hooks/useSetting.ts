import { useQuery } from "@tanstack/react-query";

import { readSetting, type Setting, writeSetting } from "../storage/setting";
import { useRuntime } from "./useRuntime";

/** A setting's value, undefined until it has been read, and its setter. */
export function useSetting<Value>(
  setting: Setting<Value>,
): [Value | undefined, (value: Value) => void] {
  const { keyValues, queries, toasts } = useRuntime();
  const queryKey = ["setting", setting.key];
  const { data, isError } = useQuery({ queryKey, queryFn: () => readSetting(keyValues, setting) });

  function set(value: Value): void {
    queries.setQueryData(queryKey, value);
    writeSetting(keyValues, setting, value).catch(toasts.showError);
  }

  return [isError ? setting.initial : data, set];
}
