// Expo's TextDecoder knows only UTF-8, and fontkit cannot even load without the encodings that fonts use.
import "expo";
import "@kayahr/text-encoding/encodings/macintosh";
import "@kayahr/text-encoding/encodings/utf-16be";
import "@kayahr/text-encoding/encodings/windows-1252";
import { TextDecoder as LegacyDecoder } from "@kayahr/text-encoding/no-encodings";

const Utf8Decoder = globalThis.TextDecoder;

function TextDecoder(label: string = "utf-8", options?: TextDecoderOptions): object {
  return /^utf-?8$/i.test(label)
    ? new Utf8Decoder(label, options)
    : new LegacyDecoder(label, options);
}

Object.assign(globalThis, { TextDecoder });
