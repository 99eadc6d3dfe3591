import { defineTexts } from "../../../i18n/texts";

export const directoryTexts = defineTexts("directory", {
  professionals: { en: "Professionals", pt: "Profissionais", es: "Profesionales" },
  yours: { en: "Your professionals", pt: "Seus profissionais", es: "Tus profesionales" },
  directory: { en: "Directory", pt: "Diretório", es: "Directorio" },
  find: { en: "Find a professional", pt: "Encontrar profissional", es: "Buscar profesional" },
  trainer: { en: "Trainer", pt: "Treinador", es: "Entrenador" },
  nutritionist: { en: "Nutritionist", pt: "Nutricionista", es: "Nutricionista" },
  gym: { en: "Gym", pt: "Academia", es: "Gimnasio" },
  school: { en: "School", pt: "Escola", es: "Escuela" },
  kind: { en: "Kind", pt: "Tipo", es: "Tipo" },
  allKinds: { en: "All kinds", pt: "Todos os tipos", es: "Todos los tipos" },
  everywhere: { en: "All regions", pt: "Todas as regiões", es: "Todas las regiones" },
  searchByName: { en: "Search by name", pt: "Buscar por nome", es: "Buscar por nombre" },
  credentials: { en: "Credentials", pt: "Credenciais", es: "Credenciales" },
  noMatch: {
    en: "No professionals found",
    pt: "Nenhum profissional encontrado",
    es: "No hay profesionales",
  },
  noMatchBody: {
    en: "Try another name, kind or region.",
    pt: "Tente outro nome, tipo ou região.",
    es: "Prueba con otro nombre, tipo o región.",
  },
  noLinks: {
    en: "Work with a professional",
    pt: "Conte com um profissional",
    es: "Trabaja con un profesional",
  },
  noLinksBody: {
    en: "Get tasks, appointments and nutrition plans. They see only what you choose to share.",
    pt: "Receba tarefas, consultas e planos alimentares. Eles só veem o que você compartilhar.",
    es: "Recibe tareas, citas y planes de nutrición. Solo ven lo que decidas compartir.",
  },
});
