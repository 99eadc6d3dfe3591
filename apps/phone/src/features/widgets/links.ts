export const LINKS = {
  today: "stomp://today",
  territory: "stomp://territory",
  recording: "stomp://recording",
};
