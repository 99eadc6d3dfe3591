import { defineTexts } from "../../../i18n/texts";

export const sharingTexts = defineTexts("professionalSharing", {
  whatProfessionalsSee: {
    en: "What professionals can see",
    pt: "O que os profissionais veem",
    es: "Qué ven los profesionales",
  },
  whatTheySee: { en: "What they can see", pt: "O que fica visível", es: "Qué pueden ver" },
  choose: {
    en: "Choose what to share",
    pt: "Escolha o que compartilhar",
    es: "Elige qué compartir",
  },
  activities: { en: "Activities", pt: "Atividades", es: "Actividades" },
  activitiesDetail: {
    en: "{{activities}} days of totals, and pain marked in your plan. No maps.",
    pt: "Totais de {{activities}} dias e dor marcada no plano. Sem mapas.",
    es: "Totales de {{activities}} días y dolor marcado en tu plan. Sin mapas.",
  },
  weight: { en: "Weight", pt: "Peso", es: "Peso" },
  weightDetail: {
    en: "{{weight}} days of weigh-ins and body fat",
    pt: "{{weight}} dias de pesagens e gordura corporal",
    es: "{{weight}} días de pesajes y grasa corporal",
  },
  food: { en: "Food", pt: "Alimentação", es: "Comida" },
  foodDetail: {
    en: "Your meals with their photos, water and targets",
    pt: "Suas refeições com fotos, água e metas",
    es: "Tus comidas con sus fotos, agua y objetivos",
  },
  steps: { en: "Steps", pt: "Passos", es: "Pasos" },
  stepsDetail: {
    en: "{{steps}} days of daily counts",
    pt: "{{steps}} dias de contagens diárias",
    es: "{{steps}} días de recuentos diarios",
  },
  always: {
    en: "While you are linked they also see your name and photo, the tasks they set, your appointments together and their notes.",
    pt: "Durante o vínculo, também ficam visíveis seu nome e foto, as tarefas passadas, as consultas de vocês e as anotações.",
    es: "Mientras dure el vínculo también ven tu nombre y foto, las tareas que asignan, las citas contigo y sus notas.",
  },
  sees: { en: "Sees: {{categories}}", pt: "Vê: {{categories}}", es: "Ve: {{categories}}" },
  seesNoCategory: {
    en: "No category shared",
    pt: "Nenhuma categoria compartilhada",
    es: "Ninguna categoría compartida",
  },
  entries: { en: "Journal entries", pt: "Registros pessoais", es: "Registros personales" },
  entriesDetail: {
    en: "Emotions and the like, shared one by one",
    pt: "Emoções e afins, compartilhados um a um",
    es: "Emociones y similares, compartidos uno a uno",
  },
  entriesRule: {
    en: "Only the entries that you switch on are shared. Editing or deleting one switches it off.",
    pt: "Só os registros ativados são compartilhados. Editar ou excluir um registro o desativa.",
    es: "Solo se comparten los registros que actives. Editar o eliminar uno lo desactiva.",
  },
  noEntries: { en: "No entries yet", pt: "Nenhum registro ainda", es: "Aún no hay registros" },
  noEntriesBody: {
    en: "Log one in Health, and it appears here.",
    pt: "Registre em Saúde e ele aparece aqui.",
    es: "Anota uno en Salud y aparecerá aquí.",
  },
  preview: { en: "As they see it", pt: "Como eles veem", es: "Así lo ven" },
  previewDetail: {
    en: "Your charts, diary and care file",
    pt: "Seus gráficos, diário e prontuário",
    es: "Tus gráficos, diario y ficha",
  },
  notShared: { en: "Not shared", pt: "Não compartilhado", es: "No compartido" },
  nothingLogged: { en: "Nothing logged", pt: "Nada registrado", es: "Sin registros" },
  reportedPain: { en: "Reported pain", pt: "Relatou dor", es: "Indicó dolor" },
});
