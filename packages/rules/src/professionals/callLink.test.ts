import { expect, test } from "vitest";
import { callLinkIn } from "./callLink";

test.each([
  "https://meet.example.com/Room?key=aB",
  "Https://Meet.example.com/Room?key=aB",
  "By video (https://meet.example.com/Room?key=aB), code 1234",
  "Join at https://meet.example.com/Room?key=aB.",
])("the call link is found in %s", (place) => {
  expect(callLinkIn(place)).toEqual({
    url: "https://meet.example.com/Room?key=aB",
    host: "meet.example.com",
  });
});

test.each([
  "",
  "Mill Street 12",
  "http://meet.example.com/room",
  "tel:+351210000000",
  "stomp://open?next=https://meet.example.com",
  "https://meet.example.com@other.example/room",
])("there is no call link in %j", (place) => {
  expect(callLinkIn(place)).toBeNull();
});
