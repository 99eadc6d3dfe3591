import { hostChampionship, openChampionship } from "@stomp/dev/testing/hostChampionship";
import { openApp } from "@stomp/dev/testing/phone";
import { press, see } from "@stomp/dev/testing/screen";

async function startSubmitting(name: string) {
  const { id } = await hostChampionship({ name, needsPhoto: true });
  const phone = await openApp();
  await openChampionship(name);
  await press("Join");
  await press("Submit result");
  return async () => (await phone.session.api.championships.get({ id })).entry?.state;
}

test("a result submitted without the required photo flags the entry", async () => {
  const readEntryState = await startSubmitting("Photo finish");

  await press("Submit");

  await see("Entry flagged");
  await see(/The required photo is missing/);
  expect(await readEntryState()).toBe("flagged");
});

test("a result submitted with its photo leaves the entry valid", async () => {
  const readEntryState = await startSubmitting("Picture perfect");

  await press("Choose photo");
  await see("Remove photo");
  await press("Submit");

  await see("Result submitted");
  expect(await readEntryState()).toBe("valid");
});
