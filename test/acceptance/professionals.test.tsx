import { pickUp, practicePhones } from "@stomp/dev/testing/practicePhones";
import { APPLICATION, linkUp } from "@stomp/dev/testing/professionals";
import { openFromMenu, press, see, type } from "@stomp/dev/testing/screen";
import { screen } from "@testing-library/react-native";

async function linkWithFile() {
  const phones = await practicePhones();
  const asPro = phones.pro.session.api.professionals.pro;
  const linkId = await linkUp(phones.pro.session, phones.client.session);
  await asPro.assignTask({ linkIds: [linkId], title: "Weigh in", notes: "", dueAtMs: 0 });
  await asPro.addNote({ linkId, day: "2026-03-02", text: "Low iron", attachmentIds: [] });
  const endLink = () => phones.client.session.api.professionals.client.closeLink({ linkId });
  return { ...phones, linkId, endLink };
}

test("after the client declines a request, the professional sees neither tasks nor care file", async () => {
  const { pro, client, clientName, linkId, endLink } = await linkWithFile();
  await endLink();
  await pickUp(pro);
  await openFromMenu("Clients");
  await press("Invite a client");
  await type("Their handle", clientName);
  await press("Send");
  await see("Invitation sent");

  await pickUp(client);
  await openFromMenu("Professionals");
  await press(APPLICATION.name);
  await press("Decline");
  await see("Work with a professional");

  await pickUp(pro);
  await openFromMenu("Clients");
  expect(await see("No clients yet")).toBeOnTheScreen();
  await press("Requests");
  expect(await see("No open requests")).toBeOnTheScreen();
  const asPro = pro.session.api.professionals.pro;
  await expect(asPro.listTasks({ linkId })).rejects.toMatchObject({ status: 404 });
  await expect(asPro.listNotes({ linkId })).rejects.toMatchObject({ status: 404 });
});

test("an open care file leaves the professional's screen when the client ends the link", async () => {
  const { pro, clientName, endLink } = await linkWithFile();
  await pickUp(pro);
  await openFromMenu("Clients");
  await press(clientName);
  await press("Care file");
  await see("Low iron");

  await endLink();

  expect(await see("This is no longer available.")).toBeOnTheScreen();
  expect(screen.queryByText("Low iron")).toBeNull();
});
