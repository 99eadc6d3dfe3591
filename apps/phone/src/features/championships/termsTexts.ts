import { defineTexts } from "../../i18n/texts";

export const termsTexts = defineTexts("championshipTerms", {
  rules: { en: "Rules", pt: "Regras", es: "Reglas" },
  start: { en: "Starts", pt: "Início", es: "Inicio" },
  end: { en: "Ends", pt: "Fim", es: "Fin" },
  endAndDeadline: {
    en: "Ends. Last uploads {{time}}",
    pt: "Fim. Últimos envios {{time}}",
    es: "Fin. Últimos envíos el {{time}}",
  },
  sports: { en: "Sports", pt: "Esportes", es: "Deportes" },
  fee: { en: "Entry fee", pt: "Taxa de inscrição", es: "Inscripción" },
  placesTaken: {
    en: "{{taken}} of {{total}} places taken",
    pt: "{{taken}} de {{total}} vagas ocupadas",
    es: "{{taken}} de {{total}} plazas ocupadas",
  },
  prizeFor_one: { en: "For the winner", pt: "Para quem vencer", es: "Para quien gane" },
  prizeFor_other: {
    en: "For the first {{count}}",
    pt: "Para os {{count}} primeiros",
    es: "Para los {{count}} primeros",
  },
  needsPhoto: { en: "Photo required", pt: "Foto obrigatória", es: "Foto obligatoria" },
  distance: {
    en: "The greatest distance wins.",
    pt: "Vence a maior distância.",
    es: "Gana la mayor distancia.",
  },
  territory: {
    en: "Whoever owns the most cells at the end wins. Only entrants' activities compete, private cells never count, and standings update every five minutes.",
    pt: "Vence quem tiver mais células no fim. Só disputam as atividades dos inscritos, células privadas nunca contam e a classificação é atualizada a cada cinco minutos.",
    es: "Gana quien tenga más celdas al final. Solo compiten las actividades de los inscritos, las celdas privadas nunca cuentan y la clasificación se actualiza cada cinco minutos.",
  },
  weightLoss: {
    en: "Your score is the percentage lost from your first weigh-in to your last. At most 1% a week counts, and nothing below a BMI of 18.5, so crash dieting gains nothing.",
    pt: "Sua pontuação é o percentual perdido da primeira à última pesagem. Conta no máximo 1% por semana, e nada abaixo de um IMC de 18,5: dieta radical não rende nada.",
    es: "Tu puntuación es el porcentaje perdido entre tu primer pesaje y el último. Cuenta como máximo un 1% por semana, y nada por debajo de un IMC de 18,5: las dietas extremas no suman.",
  },
  team: {
    en: "Each member enters for their team, which scores the distance of its best {{members}}.",
    pt: "Cada membro se inscreve pela sua equipe, que pontua a distância dos {{members}} melhores.",
    es: "Cada miembro se apunta por su equipo, que puntúa la distancia de sus {{members}} mejores.",
  },
  fairPlay: {
    en: "Activities count when they lie wholly between the start and the end. Manual entries never do. If your entry is flagged, a moderator sees its whole tracks, private zones included.",
    pt: "Contam as atividades feitas inteiramente entre o início e o fim. Registros manuais nunca contam. Se sua inscrição for sinalizada, um moderador vê os trajetos inteiros, incluindo as zonas privadas.",
    es: "Cuentan las actividades hechas por completo entre el inicio y el fin. Los registros manuales nunca cuentan. Si tu inscripción se marca, un moderador ve sus recorridos enteros, zonas privadas incluidas.",
  },
  weightPrivacy: {
    en: "Others see only your percentage. A moderator sees your weights and photos only if your entry is flagged or ends in a prize place.",
    pt: "Os outros veem só o seu percentual. Um moderador só vê seus pesos e fotos se sua inscrição for sinalizada ou terminar em posição premiada.",
    es: "Los demás solo ven tu porcentaje. Un moderador solo ve tus pesos y fotos si tu inscripción se marca o acaba en un puesto con premio.",
  },
  noStoreSponsor: {
    en: "Apple and Google do not sponsor this championship and are not involved in it in any way.",
    pt: "A Apple e o Google não patrocinam este campeonato nem participam dele de forma alguma.",
    es: "Apple y Google no patrocinan este campeonato ni participan en él de ningún modo.",
  },
});
