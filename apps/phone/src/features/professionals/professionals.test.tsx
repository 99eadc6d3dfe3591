import { signedInPhone } from "@stomp/dev/testing/phone";
import { pick } from "@stomp/dev/testing/pickers";
import { pickUp, practicePhones } from "@stomp/dev/testing/practicePhones";
import { addSlot, APPLICATION, linkUp } from "@stomp/dev/testing/professionals";
import { pushRecord } from "@stomp/dev/testing/pushRecord";
import { answer, openFromMenu, press, see, toggle, type } from "@stomp/dev/testing/screen";
import { firstOfMonth } from "@stomp/rules/calendar";
import { DAY_MS, utcDay } from "@stomp/rules/time";
import { screen, waitFor } from "@testing-library/react-native";

async function openClients() {
  const phones = await practicePhones();
  const linkId = await linkUp(phones.pro.session, phones.client.session);
  await pickUp(phones.pro);
  await openFromMenu("Clients");
  await see(phones.clientName);
  return { ...phones, linkId, today: utcDay(phones.pro.device.clock.nowMs()) };
}

test("an approved applicant gets the Clients screen", async () => {
  const applicant = await signedInPhone();
  await applicant.session.api.account.update({ region: "PT.14" });
  await pickUp(applicant);
  await openFromMenu("Professionals");
  await press("I am a professional");
  await press("Apply");
  await type("Name in the directory", "Hill Coaching");
  await type("Credentials", "Level 2 coach");
  await type("What you offer", "Hill repeats");
  await press("Send");
  await see("An organiser will read your application");

  await pickUp(await signedInPhone({ role: "organiser" }));
  await openFromMenu("Professional applications");
  await press("Hill Coaching");
  await press("Approve");
  await see("No applications are waiting");

  await pickUp(applicant);
  await openFromMenu("Clients");
  expect(await see("No clients yet")).toBeOnTheScreen();
});

test("a professional found in the directory sees what the athlete chose", async () => {
  const { pro, client, clientName } = await practicePhones();
  const day = utcDay(client.device.clock.nowMs());
  await pushRecord(client.session, {
    kind: "weight",
    id: day,
    day,
    body: { day, kg: 71.5, bodyFatPct: null, source: "manual" },
  });
  await pro.session.api.account.update({ handle: "greenplate" });
  await pickUp(client);
  await openFromMenu("Professionals");
  await press("Find a professional");
  await type("Search by name", "nobody");
  await see("No professionals found");
  await type("Search by name", "@greenplate");
  await press(APPLICATION.name);
  await press("Ask to be a client");
  await toggle("Weight");
  await press("Send request");
  await see(/Waiting for an answer/);

  await pickUp(pro);
  await openFromMenu("Clients");
  await press("Requests · 1");
  await press("Approve");
  await see("No open requests");
  await press("Back");
  await press(clientName);

  expect(await see("71.5")).toBeOnTheScreen();
  expect(screen.getAllByText("Not shared")).toHaveLength(2);
});

test("an invitation is answered from the top of Professionals", async () => {
  const { pro, client, clientName } = await practicePhones();
  await pro.session.api.professionals.pro.invite({ handle: clientName });
  await pickUp(client);
  await openFromMenu("Professionals");

  await press("Answer");
  await press("Approve");

  expect(await see("Book an appointment")).toBeOnTheScreen();
});

test("an assigned task is in the client's Schedule with a reminder, and can be done offline", async () => {
  const { client } = await openClients();
  await press("Assign a task");
  await type("What to do", "Log every dinner");
  await toggle("All clients");
  await press("Save");
  await see("Search clients");

  await pickUp(client);
  await openFromMenu("Schedule");
  await waitFor(() =>
    expect(client.device.notifier.listReminders()).toMatchObject([{ title: "Log every dinner" }]),
  );
  await client.setOnline(false);
  await press("Log every dinner");
  await press("Mark as done");

  expect(await see("Queued")).toBeOnTheScreen();
  await waitFor(() => expect(client.device.notifier.listReminders()).toEqual([]));
});

test("a plan assigned from a template sets the diary's targets", async () => {
  const { client, clientName } = await openClients();
  await press("Templates");
  await press("Add a template");
  await type("Plan name", "Race week");
  await type("Calories", "2600");
  await press("Save");
  await see("2,600 kcal");
  await press("Back");

  await press(clientName);
  await press("Food");
  await press("Assign a nutrition plan");
  await press("Template");
  await press("Race week");
  await press("Save");
  await see("Plan: Race week");

  await pickUp(client);
  await openFromMenu("Health");
  await press("Food");
  expect(await see("2,600 left of 2,600")).toBeOnTheScreen();
});

test("a template asks before it replaces what was typed", async () => {
  const { clientName } = await openClients();
  await press("Templates");
  await press("Add a template");
  await type("Plan name", "Race week");
  for (const step of ["Save", "Back", clientName, "Food", "Assign a nutrition plan"])
    await press(step);
  await type("Plan name", "Own plan");

  await press("Template");
  await press("Race week");
  await answer("Cancel");

  expect(screen.getByDisplayValue("Own plan")).toBeOnTheScreen();
});

test("a client books an open slot in their own time zone", async () => {
  const { client, today } = await openClients();
  await pushRecord(client.session, {
    kind: "preference",
    id: "timeZone",
    day: null,
    body: { value: "Asia/Tokyo" },
  });
  await press("Agenda");
  await press("Later");
  await press("Add slots");
  await pick("Starts", firstOfMonth(today, 1), "10:00");
  await press("Save");
  await see("10:00 – 10:45");

  await pickUp(client);
  await openFromMenu("Professionals");
  await press(APPLICATION.name);
  await press("Book an appointment");
  await press("Later");
  await press("19:00 – 19:45");
  await answer("Book");
  await press(`Appointment with ${APPLICATION.name}`);
  await see("Move to another time");

  expect(await see("19:00 – 19:45")).toBeOnTheScreen();
});

test("a booking's notice opens the agenda on its day", async () => {
  const { pro, client, clientName, linkId } = await openClients();
  const id = await addSlot(pro.session, pro.device.clock.nowMs() + 40 * DAY_MS);
  await client.session.api.professionals.client.book({ linkId, id });
  await pickUp(pro);

  await press(/^Notifications/);
  await press("Appointment booked");

  expect(await see(`${clientName} · Mill Street 12`)).toBeOnTheScreen();
});

test("deleting a booked slot warns that it cancels the appointment", async () => {
  const { pro, clientName, linkId, today } = await openClients();
  await addSlot(pro.session, Date.parse(`${firstOfMonth(today, 1)}T12:00Z`), linkId);
  for (const step of ["Agenda", "Later", `${clientName} · Mill Street 12`]) await press(step);

  await press("Delete");

  expect(await see("The appointment is cancelled, and your client is told.")).toBeOnTheScreen();
});

test("a later month opens on its first day with an open slot", async () => {
  const { pro, client, today } = await openClients();
  await addSlot(pro.session, Date.parse(firstOfMonth(today, 1)) + 10 * DAY_MS);
  await pickUp(client);
  await openFromMenu("Professionals");
  await press(APPLICATION.name);
  await press("Book an appointment");

  await press("Later");

  expect(await see("Mill Street 12")).toBeOnTheScreen();
});

test("the next appointment leads Professionals, also offline", async () => {
  const { pro, client, linkId } = await openClients();
  await addSlot(pro.session, pro.device.clock.nowMs() + DAY_MS, linkId);
  await pickUp(client);
  await client.setOnline(false);

  await openFromMenu("Professionals");

  expect(await see(`Appointment with ${APPLICATION.name}`)).toBeOnTheScreen();
});

test("an appointment's call link opens in the browser", async () => {
  const { pro, client, linkId } = await openClients();
  const startAtMs = pro.device.clock.nowMs() + DAY_MS;
  const place = "By video: https://meet.example.com/room";
  await pro.session.api.professionals.pro.addSlots({
    startAtMs,
    durationMin: 60,
    place,
    count: 1,
    linkId,
  });
  await pickUp(client);
  await openFromMenu("Professionals");
  await press(`Appointment with ${APPLICATION.name}`);

  await press("Join the call");

  expect(await see("A phone opens https://meet.example.com/room here.")).toBeOnTheScreen();
});

test("a professional ends a link after a question", async () => {
  const { clientName } = await openClients();
  await press(clientName);

  await press("End link");
  await answer("End link");

  expect(await see("No clients yet")).toBeOnTheScreen();
});

test("the client reads the note and attachment that the professional added", async () => {
  const { client, clientName } = await openClients();
  await press(clientName);
  await press("Care file");
  await press("Add a note");
  await type("Note", "Low iron");
  await press("Choose photo");
  await see("Remove photo");
  await press("Save");
  await see("Open photo");

  await pickUp(client);
  await openFromMenu("Professionals");
  await press(APPLICATION.name);
  await press("As they see it");
  await press("Care file");

  expect(await see("Low iron")).toBeOnTheScreen();
  expect(await see("Open photo")).toBeOnTheScreen();
});

test("an emotion entry shows in the preview once it is switched on", async () => {
  const { client, today: day } = await openClients();
  await pushRecord(client.session, {
    kind: "mood",
    id: day,
    day,
    body: { day, mood: 2, note: "Slept badly" },
  });
  await pickUp(client);
  await openFromMenu("Professionals");
  await press(APPLICATION.name);

  await press("Journal entries");
  await toggle("Today");
  await press("Back");
  await press("As they see it");

  expect(await see("Low · Slept badly")).toBeOnTheScreen();
});
