import type { Random } from "@stomp/rules/territory/zones";
import { pickerOf } from "./generatedValues";

const ODD_VALUES = [
  "",
  "NaN",
  "-1",
  "0",
  "1e9",
  "1e308",
  "-1e999",
  "1,5",
  "&#0;",
  "&#x110000;",
  "<",
  "<!--",
  "<![CDATA[",
  "0001-01-01T00:00:00Z",
  "2026-03-02T00:00:00Z",
  "9999-12-31T23:59:59+99:99",
];
const XML_VALUES = /(?<=>)[^<>\n]+(?=<)|(?<==")[^"]*/g;
const MAX_FAULTS = 3;
const MAX_STRETCH_BYTES = 40;

/** Overwrites, drops or repeats a few stretches of the bytes, or cuts them short. */
export function damageBytes(whole: Uint8Array, random: Random): Buffer {
  const upTo = (limit: number) => Math.floor(random() * limit);
  let bytes = Buffer.from(whole);
  for (let faults = 1 + upTo(MAX_FAULTS); faults > 0; faults--) {
    const start = upTo(bytes.length);
    const end = start + 1 + upTo(MAX_STRETCH_BYTES);
    const overwritten = (patch: Buffer) => [
      bytes.subarray(0, start),
      patch,
      bytes.subarray(start + patch.length),
    ];
    bytes = Buffer.concat(
      pickerOf(random)([
        overwritten(Buffer.of(upTo(128))),
        overwritten(Buffer.of(128 + upTo(128))),
        overwritten(Buffer.alloc(4, 0x00)),
        overwritten(Buffer.alloc(4, 0xff)),
        [bytes.subarray(0, start), bytes.subarray(end)],
        [bytes.subarray(0, end), bytes.subarray(start)],
        [bytes.subarray(0, start)],
      ]),
    );
  }
  return bytes;
}

/** Puts odd values in place of a few of the XML's own. */
export function damageValues(xml: string, random: Random): string {
  const share = MAX_FAULTS / xml.match(XML_VALUES)!.length;
  return xml.replace(XML_VALUES, (value) =>
    random() < share ? pickerOf(random)(ODD_VALUES) : value,
  );
}
