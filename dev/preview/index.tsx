import { startPhone } from "./startPhone";

// The app gets a frame of its own, so that its window, dialogs and gestures are those of a phone.
if (window.parent === window) {
  const desk = document.getElementById("root")!;
  const phone = Object.assign(document.createElement("iframe"), {
    title: "Phone",
    width: 390,
    height: 844,
  });
  phone.src = `/screen${location.search}`;
  desk.className = "desk";
  desk.append(phone, document.createElement("aside"));
} else {
  void startPhone(window.parent.document.querySelector("aside")!);
}
