import { defineTexts } from "../../i18n/texts";

export const watchTexts = defineTexts("watch", {
  unpaired: {
    en: "No watch found. Pair one with this phone to record from your wrist.",
    pt: "Nenhum relógio encontrado. Pareie um com este celular para gravar pelo pulso.",
    es: "No se encontró ningún reloj. Enlaza uno con este teléfono para grabar desde la muñeca.",
  },
  appMissing: {
    en: "Install Stomp on your watch from its app store.",
    pt: "Instale o Stomp no relógio pela loja de apps dele.",
    es: "Instala Stomp en el reloj desde su tienda de apps.",
  },
  installed: {
    en: "Installed. Open Stomp on your watch, near this phone, to connect.",
    pt: "Instalado. Abra o Stomp no relógio, perto deste celular, para conectar.",
    es: "Instalado. Abre Stomp en el reloj, cerca de este teléfono, para conectar.",
  },
  connected: {
    en: "Connected. Start an activity from your wrist.",
    pt: "Conectado. Comece uma atividade pelo pulso.",
    es: "Conectado. Empieza una actividad desde la muñeca.",
  },
  looking: {
    en: "Looking for your watch…",
    pt: "Procurando seu relógio…",
    es: "Buscando tu reloj…",
  },
  unknown: {
    en: "This phone can't look for a watch right now.",
    pt: "Este celular não consegue procurar um relógio agora.",
    es: "Este teléfono no puede buscar un reloj ahora.",
  },
  lastDelivery: {
    en: "Last workout received {{time}}",
    pt: "Último treino recebido: {{time}}",
    es: "Último entrenamiento recibido: {{time}}",
  },
  update: {
    en: "Update Stomp on this phone. Your watch keeps its workouts until then.",
    pt: "Atualize o Stomp neste celular. O relógio guarda os treinos até lá.",
    es: "Actualiza Stomp en este teléfono. El reloj guarda los entrenamientos hasta entonces.",
  },
});
