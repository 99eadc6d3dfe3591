import { damagedFile } from "@stomp/rules/imports/importError";
import { FitEncoder } from "fit-file-parser/encoder";

// fit-file-parser decodes every field of every message before it returns anything. That is too slow
// for an archive of thousands of files, and it cannot stop at the limit on points. So this walks the
// messages, and decodes a field only when it is asked for.

const MIN_HEADER_BYTES = 12;
const CRC_BYTES = 2;
const FIELD_DEFINITION_BYTES = 3;
const TIMESTAMP_FIELD = 253;

const COMPRESSED_TIME_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
/** A compressed header carries only the last five bits of its time. */
const COMPRESSED_TIME_MASK = 0x1f;

export type FitMessage = {
  /** The message's number in the FIT profile. */
  kind: number;
  /** The latest time that the file has stated, in seconds since the FIT epoch. */
  timeS: number;
  /** The stored integer; undefined where the field is absent or marked invalid. */
  read(field: number): number | undefined;
};

type Field = { offset: number; size: number; type: IntegerType | undefined };
type Definition = {
  kind: number;
  isLittleEndian: boolean;
  fields: Map<number, Field>;
  size: number;
};
type IntegerType = {
  size: number;
  invalid: number;
  getter: "getUint8" | "getInt8" | "getUint16" | "getInt16" | "getUint32" | "getInt32";
};

/** By base type number. Strings, floats and 64-bit values hold nothing that a track needs. */
const INTEGER_TYPES: Record<number, IntegerType> = {
  0: { size: 1, invalid: 0xff, getter: "getUint8" },
  1: { size: 1, invalid: 0x7f, getter: "getInt8" },
  2: { size: 1, invalid: 0xff, getter: "getUint8" },
  3: { size: 2, invalid: 0x7fff, getter: "getInt16" },
  4: { size: 2, invalid: 0xffff, getter: "getUint16" },
  5: { size: 4, invalid: 0x7fffffff, getter: "getInt32" },
  6: { size: 4, invalid: 0xffffffff, getter: "getUint32" },
};

export function isFit(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(8, MIN_HEADER_BYTES)) === ".FIT";
}

export function* fitMessages(bytes: Uint8Array): Generator<FitMessage> {
  const view = checkedBody(bytes);
  const definitions: Definition[] = [];
  let timeS = 0;

  for (let position = 0; position < view.byteLength;) {
    const header = view.getUint8(position++);
    const isCompressed = (header & COMPRESSED_TIME_FLAG) !== 0;
    const slot = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;
    if (!isCompressed && header & DEFINITION_FLAG) {
      [definitions[slot], position] = readDefinition(view, position, header);
      continue;
    }

    const definition = definitions[slot];
    if (!definition) throw damagedFile("a message has no definition");
    const start = position;
    position = within(view, start + definition.size);
    const read = (field: number) => readField(view, start, definition, field);
    timeS = isCompressed
      ? timeS + ((header - timeS) & COMPRESSED_TIME_MASK)
      : (read(TIMESTAMP_FIELD) ?? timeS);
    yield { kind: definition.kind, timeS, read };
  }
}

/** The messages between the file's header and its checksum. */
function checkedBody(bytes: Uint8Array): DataView {
  const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const headerBytes = file.getUint8(0);
  const bodyBytes = file.getUint32(4, true);
  const end = headerBytes + bodyBytes;
  within(file, end + CRC_BYTES);
  if (FitEncoder.calculateCRC(bytes.subarray(0, end)) !== file.getUint16(end, true)) {
    throw damagedFile("its checksum is wrong");
  }
  return new DataView(bytes.buffer, bytes.byteOffset + headerBytes, bodyBytes);
}

function readDefinition(view: DataView, start: number, header: number): [Definition, end: number] {
  let position = within(view, start + 4);
  const isLittleEndian = view.getUint8(start + 1) === 0;
  const kind = view.getUint16(start + 2, isLittleEndian);
  const definition: Definition = { kind, isLittleEndian, fields: new Map(), size: 0 };

  const lists = header & DEVELOPER_FIELDS_FLAG ? ["profile", "developer"] : ["profile"];
  for (const list of lists) {
    position = within(view, position + 1);
    const end = within(view, position + view.getUint8(position - 1) * FIELD_DEFINITION_BYTES);
    for (; position < end; position += FIELD_DEFINITION_BYTES) {
      const size = view.getUint8(position + 1);
      if (list === "profile") {
        const type = INTEGER_TYPES[view.getUint8(position + 2) & 0x1f];
        definition.fields.set(view.getUint8(position), { offset: definition.size, size, type });
      }
      definition.size += size;
    }
  }
  return [definition, position];
}

function readField(
  view: DataView,
  start: number,
  definition: Definition,
  number: number,
): number | undefined {
  const field = definition.fields.get(number);
  if (!field?.type || field.size < field.type.size) return undefined;
  const value = view[field.type.getter](start + field.offset, definition.isLittleEndian);
  return value === field.type.invalid ? undefined : value;
}

function within(view: DataView, end: number): number {
  if (end > view.byteLength) throw damagedFile("it ends too early");
  return end;
}
