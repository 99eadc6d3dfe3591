import { defineTexts } from "../../i18n/texts";

export const fileTexts = defineTexts("importFiles", {
  bringTitle: { en: "Bring your history", pt: "Traga seu histórico", es: "Trae tu historial" },
  bringBody: {
    en: "Single activities, or your whole Strava or Garmin export as a ZIP.",
    pt: "Atividades avulsas ou toda a sua exportação do Strava ou da Garmin em ZIP.",
    es: "Actividades sueltas o toda tu exportación de Strava o Garmin en ZIP.",
  },
  chooseFiles: { en: "Choose files", pt: "Escolher arquivos", es: "Elegir archivos" },
  latest: { en: "Latest imports", pt: "Últimas importações", es: "Últimas importaciones" },
  chosenFiles_one: {
    en: "{{count}} file chosen",
    pt: "{{count}} arquivo escolhido",
    es: "{{count}} archivo elegido",
  },
  chosenFiles_other: {
    en: "{{count}} files chosen",
    pt: "{{count}} arquivos escolhidos",
    es: "{{count}} archivos elegidos",
  },
  imports: { en: "Imports", pt: "Importações", es: "Importaciones" },
  import: { en: "Import", pt: "Importar", es: "Importar" },
  openedTitle: {
    en: "Import this file as yours?",
    pt: "Importar este arquivo como seu?",
    es: "¿Importar este archivo como tuyo?",
  },
  sending: { en: "Sending…", pt: "Enviando…", es: "Enviando…" },
  imported_one: { en: "imported", pt: "importada", es: "importada" },
  imported_other: { en: "imported", pt: "importadas", es: "importadas" },
  skipped_one: { en: "skipped", pt: "ignorada", es: "omitida" },
  skipped_other: { en: "skipped", pt: "ignoradas", es: "omitidas" },
  routeOffer: {
    en: "This track has no times, so it isn't an activity. You can keep it as a route to follow.",
    pt: "Este trajeto não tem horários, então não é uma atividade. Você pode guardá-lo como rota.",
    es: "Este recorrido no tiene horas, así que no es una actividad. Puedes guardarlo como ruta.",
  },
  saveAsRoute: { en: "Save as a route", pt: "Salvar como rota", es: "Guardar como ruta" },
  routeSaved: {
    en: "Saved to your routes. Only you see it.",
    pt: "Salvo nas suas rotas. Só você vê.",
    es: "Guardado en tus rutas. Solo tú lo ves.",
  },
  openRoute: { en: "Open the route", pt: "Abrir a rota", es: "Abrir la ruta" },
  archive: { en: "Archive", pt: "Arquivo ZIP", es: "Archivo ZIP" },
  archiveOpening: { en: "Opening the archive…", pt: "Abrindo o ZIP…", es: "Abriendo el ZIP…" },
  archiveRunning: {
    en: "{{done}} of {{total}} files. It goes on if you close the app.",
    pt: "{{done}} de {{total}} arquivos. Continua mesmo se você fechar o app.",
    es: "{{done}} de {{total}} archivos. Sigue aunque cierres la app.",
  },
  archiveDone: { en: "Finished", pt: "Concluído", es: "Terminado" },
  openHistory: { en: "Open History", pt: "Abrir o Histórico", es: "Abrir el Historial" },
  skippedHeading: { en: "What was skipped", pt: "O que foi ignorado", es: "Lo que se omitió" },
  nothingSkipped: { en: "Nothing was skipped", pt: "Nada foi ignorado", es: "No se omitió nada" },
  helpLink: {
    en: "How do I get my files?",
    pt: "Como consigo meus arquivos?",
    es: "¿Cómo consigo mis archivos?",
  },
  helpTitle: { en: "Get your files", pt: "Obtenha seus arquivos", es: "Consigue tus archivos" },
  helpStrava: {
    en: "On Strava's website, open your account settings and request a download of your account. Save the ZIP from their email and choose it here, without unpacking it.",
    pt: "No site do Strava, abra as configurações da conta e peça o download da sua conta. Salve o ZIP recebido por e-mail e escolha-o aqui, sem descompactar.",
    es: "En la web de Strava, abre los ajustes de tu cuenta y pide su descarga. Guarda el ZIP que recibas por correo y elígelo aquí, sin descomprimirlo.",
  },
  helpGarmin: {
    en: "On Garmin's website, open your account's data management and export your data. Save the ZIP from their email and choose it here, without unpacking it.",
    pt: "No site da Garmin, abra o gerenciamento de dados da conta e exporte seus dados. Salve o ZIP recebido por e-mail e escolha-o aqui, sem descompactar.",
    es: "En la web de Garmin, abre la gestión de datos de tu cuenta y exporta tus datos. Guarda el ZIP que recibas por correo y elígelo aquí, sin descomprimirlo.",
  },
  helpOthersTitle: { en: "Zepp and other apps", pt: "Zepp e outros apps", es: "Zepp y otras apps" },
  helpOthers: {
    en: "Export an activity as FIT, TCX or GPX and open the file with Stomp. FIT keeps the most detail.",
    pt: "Exporte uma atividade em FIT, TCX ou GPX e abra o arquivo com o Stomp. O FIT guarda mais detalhes.",
    es: "Exporta una actividad en FIT, TCX o GPX y abre el archivo con Stomp. FIT conserva más detalle.",
  },
  helpRules: {
    en: "Activities that you already have are skipped. Outdoor ones from the last 30 days also claim cells.",
    pt: "Atividades que você já tem são ignoradas. As feitas ao ar livre nos últimos 30 dias também conquistam células.",
    es: "Las actividades que ya tienes se omiten. Las hechas al aire libre en los últimos 30 días también conquistan celdas.",
  },
});
