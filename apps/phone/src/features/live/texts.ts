import { defineTexts } from "../../i18n/texts";

export const liveTexts = defineTexts("live", {
  live: { en: "Live", pt: "Ao vivo", es: "En vivo" },
  liveNow: { en: "Live now", pt: "Ao vivo agora", es: "En vivo ahora" },
  liveMap: { en: "Live map", pt: "Mapa ao vivo", es: "Mapa en vivo" },
  otherMaps: {
    en: "Events and championships",
    pt: "Eventos e campeonatos",
    es: "Eventos y campeonatos",
  },
  noFriends: { en: "No friends are live", pt: "Nenhum amigo ao vivo", es: "Ningún amigo en vivo" },
  nobody: { en: "Nobody is live", pt: "Ninguém ao vivo", es: "No hay nadie en vivo" },
  nobodyBody: {
    en: "Athletes show here while they share from their run screen.",
    pt: "Os atletas aparecem aqui enquanto transmitem pela tela da corrida.",
    es: "Los atletas salen aquí mientras comparten desde su pantalla de carrera.",
  },
  runnerCount_one: {
    en: "{{count}} athlete is live",
    pt: "{{count}} atleta ao vivo",
    es: "{{count}} atleta en vivo",
  },
  runnerCount_other: {
    en: "{{count}} athletes are live",
    pt: "{{count}} atletas ao vivo",
    es: "{{count}} atletas en vivo",
  },
  anonymousCount_one: {
    en: "The grey dot is an anonymous “Athlete”, who shows no track.",
    pt: "O ponto cinza é um “Atleta” anônimo, que não mostra o trajeto.",
    es: "El punto gris es un «Atleta» anónimo, que no muestra su recorrido.",
  },
  anonymousCount_other: {
    en: "Each of the {{count}} grey dots is an anonymous “Athlete”, who shows no track.",
    pt: "Cada um dos {{count}} pontos cinza é um “Atleta” anônimo, que não mostra o trajeto.",
    es: "Cada uno de los {{count}} puntos grises es un «Atleta» anónimo, que no muestra su recorrido.",
  },
  shared: { en: "shared", pt: "transmitidos", es: "compartidos" },
  moving: { en: "moving", pt: "em movimento", es: "en movimiento" },
  secondsAgo: { en: "{{age}} s ago", pt: "há {{age}} s", es: "hace {{age}} s" },
  minutesAgo: { en: "{{age}} min ago", pt: "há {{age}} min", es: "hace {{age}} min" },
  hoursAgo: { en: "{{age}} h ago", pt: "há {{age}} h", es: "hace {{age}} h" },
  keepInView: { en: "Keep in view", pt: "Acompanhar", es: "Mantener a la vista" },
  outOfSight: {
    en: "Not live right now",
    pt: "Não está ao vivo agora",
    es: "Ahora no está en vivo",
  },
  outOfSightBody: {
    en: "The sharing has ended, or the athlete is in a private zone. If they come back, they show here.",
    pt: "A transmissão terminou ou o atleta está em uma zona privada. Se voltar, aparece aqui.",
    es: "Ha dejado de compartir o está en una zona privada. Si vuelve, saldrá aquí.",
  },
  friendsGoLive: { en: "Friends sharing live", pt: "Amigos ao vivo", es: "Amigos en vivo" },
  isLive: {
    en: "{{name}} is sharing live",
    pt: "{{name}} está ao vivo",
    es: "{{name}} está en vivo",
  },
});
