import { drawPicture } from "@stomp/dev/device/drawPicture";
import { signedInPhone } from "@stomp/dev/testing/phone";
import { fromByteArray } from "base64-js";
import { listOutbox } from "./outbox";
import { keepPhoto, loadPhoto } from "./photos";

const JPEG_URI = /^data:image\/jpeg;base64,\/9j\//;

test("a photo taken offline survives a restart and reaches a second phone", async () => {
  const phone = await signedInPhone();
  await phone.setOnline(false);
  const id = await keepPhoto(phone.session, drawPicture());
  await phone.restart();

  await phone.setOnline(true);
  await phone.sync();

  const second = await signedInPhone({ email: phone.email });
  expect(await loadPhoto(second.session, id, "thumbnail")).toMatch(JPEG_URI);
});

test("an unsent photo stays on the phone however many follow it", async () => {
  const phone = await signedInPhone();
  await phone.setOnline(false);
  const id = await keepPhoto(phone.session, drawPicture());

  for (let count = 0; count < 201; count++) await keepPhoto(phone.session, Uint8Array.of(0));

  expect(await loadPhoto(phone.session, id, "full")).toContain(fromByteArray(drawPicture()));
});

test("a photo that the server cannot read stays in the outbox with the reason", async () => {
  const phone = await signedInPhone();
  const id = await keepPhoto(phone.session, Uint8Array.of(1, 2, 3));

  await phone.sync();

  const item = (await listOutbox(phone.session.db)).find((each) => each.id === id);
  expect(item?.refusal).toContain("not a whole JPEG");
});
