import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const connectionTexts = defineTexts("connections", {
  integrations: { en: "Integrations", pt: "Integrações", es: "Integraciones" },
  connections: { en: "Watches and apps", pt: "Relógios e apps", es: "Relojes y apps" },
  connect: { en: "Connect", pt: "Conectar", es: "Conectar" },
  connectName: { en: "Connect {{name}}", pt: "Conectar {{name}}", es: "Conectar {{name}}" },
  connected: {
    en: "Connected. New activities arrive by themselves.",
    pt: "Conectado. Novas atividades chegam sozinhas.",
    es: "Conectado. Las actividades nuevas llegan solas.",
  },
  disconnect: { en: "Disconnect", pt: "Desconectar", es: "Desconectar" },
  disconnectName: {
    en: "Disconnect {{name}}",
    pt: "Desconectar {{name}}",
    es: "Desconectar {{name}}",
  },
  disconnectBody: {
    en: "Nothing new will be imported. What you already have stays.",
    pt: "Nada novo será importado. O que você já tem continua aqui.",
    es: "No se importará nada nuevo. Lo que ya tienes se queda.",
  },
  sync: { en: "Sync now", pt: "Sincronizar", es: "Sincronizar" },
  syncedAt: { en: "Synced {{time}}", pt: "Sincronizado: {{time}}", es: "Sincronizado: {{time}}" },
  working: { en: "Working", pt: "Em andamento", es: "En curso" },
  expired: {
    en: "The connection has expired. Connect again.",
    pt: "A conexão expirou. Conecte de novo.",
    es: "La conexión ha caducado. Vuelve a conectar.",
  },
  garmin: {
    en: "Activities from Garmin Connect",
    pt: "Atividades do Garmin Connect",
    es: "Actividades de Garmin Connect",
  },
  zepp: {
    en: "Activities from Amazfit watches",
    pt: "Atividades de relógios Amazfit",
    es: "Actividades de relojes Amazfit",
  },
  appleHealth: { en: "Apple Health", pt: "Saúde da Apple", es: "Salud de Apple" },
  healthConnect: { en: "Health Connect", pt: "Conexão Saúde", es: "Salud conectada" },
  healthStore: {
    en: "Workouts, steps and weight",
    pt: "Treinos, passos e peso",
    es: "Entrenamientos, pasos y peso",
  },
  needsAccess: {
    en: "Health sync is on, but this phone has yet to give Stomp access.",
    pt: "A sincronização de saúde está ligada, mas falta este celular dar acesso ao Stomp.",
    es: "La sincronización de salud está activa, pero falta que este teléfono dé acceso a Stomp.",
  },
  consentTitle: {
    en: "Turn on health sync?",
    pt: "Ativar a sincronização de saúde?",
    es: "¿Activar la sincronización de salud?",
  },
  consentBody: {
    en: "Stomp will keep your workouts with their routes and heart rates, your steps and your weight in your account, and write your recordings back. You can withdraw this in Privacy.",
    pt: "O Stomp guardará na sua conta seus treinos com trajetos e frequência cardíaca, seus passos e seu peso, e gravará suas atividades de volta. Você pode revogar isso em Privacidade.",
    es: "Stomp guardará en tu cuenta tus entrenamientos con sus recorridos y pulso, tus pasos y tu peso, y escribirá allí tus grabaciones. Puedes retirarlo en Privacidad.",
  },
  allow: { en: "Turn on", pt: "Ativar", es: "Activar" },
  denied: {
    en: "Nothing was allowed. Give Stomp access in {{name}}, then connect again.",
    pt: "Nada foi permitido. Dê acesso ao Stomp em {{name}} e conecte de novo.",
    es: "No se permitió nada. Da acceso a Stomp en {{name}} y vuelve a conectar.",
  },
  unavailable: {
    en: "{{name}} is missing on this phone, or needs an update.",
    pt: "{{name}} não está neste celular ou precisa de atualização.",
    es: "{{name}} no está en este teléfono o necesita una actualización.",
  },
  failed: {
    en: "The last sync didn't finish. Try again.",
    pt: "A última sincronização não terminou. Tente de novo.",
    es: "La última sincronización no terminó. Inténtalo de nuevo.",
  },
  imported_one: {
    en: "{{count}} activity imported",
    pt: "{{count}} atividade importada",
    es: "{{count}} actividad importada",
  },
  imported_other: {
    en: "{{count}} activities imported",
    pt: "{{count}} atividades importadas",
    es: "{{count}} actividades importadas",
  },
  duplicates_one: {
    en: "{{count}} skipped as a duplicate",
    pt: "{{count}} ignorada por ser duplicada",
    es: "{{count}} omitida por duplicada",
  },
  duplicates_other: {
    en: "{{count}} skipped as duplicates",
    pt: "{{count}} ignoradas por serem duplicadas",
    es: "{{count}} omitidas por duplicadas",
  },
  nothingNew: {
    en: "No new activities",
    pt: "Nenhuma atividade nova",
    es: "No hay actividades nuevas",
  },
  unlockRoutes_one: {
    en: "Add the map of {{count}} workout",
    pt: "Adicionar o mapa de {{count}} treino",
    es: "Añadir el mapa de {{count}} entrenamiento",
  },
  unlockRoutes_other: {
    en: "Add the maps of {{count}} workouts",
    pt: "Adicionar os mapas de {{count}} treinos",
    es: "Añadir los mapas de {{count}} entrenamientos",
  },
});

defineRefusals("connectionRefusals", {
  CONNECTION_EXPIRED: {
    en: "That took too long or was refused. Connect again.",
    pt: "Demorou demais ou foi recusado. Conecte de novo.",
    es: "Tardó demasiado o fue rechazado. Vuelve a conectar.",
  },
  PROVIDER_DOWN: {
    en: "Your watch's service isn't answering. Try again later.",
    pt: "O serviço do seu relógio não responde. Tente mais tarde.",
    es: "El servicio de tu reloj no responde. Inténtalo más tarde.",
  },
});
