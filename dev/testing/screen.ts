import { act, configure, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 45_000 });

// The app talks to a real server, whose replies come when they come and not inside `act`.
const logError = console.error;
console.error = (...parts) => String(parts[0]).includes("not wrapped in act") || logError(...parts);

/** A text, or else a control's label. Covered screens are not searched. */
export function see(name: string | RegExp) {
  const find = () =>
    screen.queryAllByText(name).at(-1) ?? screen.queryAllByLabelText(name).at(-1) ?? missing(name);
  return waitFor(find, { interval: 100 }).catch((error) => {
    throw new Error(`${error.message} The screen says: ${visibleTexts().join(" | ")}`);
  });
}

/** Presses the last thing on screen with this text or label. */
export async function press(name: string | RegExp) {
  const element = await see(name);
  await act(async () => void fireEvent.press(element));
}

export async function openTab(name: string) {
  fireEvent.press((await screen.findAllByRole("tab", { name })).at(-1)!);
}

/** Goes from Home through the Menu to one of its rows. */
export async function openFromMenu(row: string) {
  await press("Menu");
  await press(row);
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function toggle(label: string) {
  const control = await screen.findByLabelText(label);
  await act(async () =>
    fireEvent(control, "valueChange", !(control.props.value ?? control.props.on)),
  );
}

/** Presses a button of the system's dialog. */
export async function answer(label: string) {
  const dialog = within(await screen.findByTestId("systemDialog"));
  // Android writes its buttons in capitals.
  await act(async () =>
    fireEvent.press(dialog.getByRole("button", { name: new RegExp(`^${label}$`, "i") })),
  );
}

function missing(name: string | RegExp): never {
  throw new Error(`Nothing shows ${name}.`);
}

function visibleTexts() {
  return screen
    .queryAllByText(/./)
    .map(({ children }) => children.filter((child) => typeof child === "string").join(""));
}
