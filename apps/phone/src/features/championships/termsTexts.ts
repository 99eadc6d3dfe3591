import { defineTexts } from "../../i18n/texts";

export const termsTexts = defineTexts("championshipTerms", {
  rules: { en: "Rules", pt: "Regras", es: "Reglas" },
  start: { en: "Starts", pt: "Início", es: "Inicio" },
  end: { en: "Ends", pt: "Fim", es: "Fin" },
  deadline: { en: "Last uploads", pt: "Últimos envios", es: "Últimos envíos" },
  sports: { en: "Sports", pt: "Esportes", es: "Deportes" },
  fee: { en: "Entry fee", pt: "Taxa de inscrição", es: "Inscripción" },
  entrants: { en: "Places taken", pt: "Vagas ocupadas", es: "Plazas ocupadas" },
  prizeFor_one: { en: "Winner's prize", pt: "Prêmio do campeão", es: "Premio del ganador" },
  prizeFor_other: {
    en: "Prize, top {{count}}",
    pt: "Prêmio, top {{count}}",
    es: "Premio, top {{count}}",
  },
  photo: { en: "Proof photo", pt: "Foto de prova", es: "Foto de prueba" },
  required: { en: "Required", pt: "Obrigatória", es: "Obligatoria" },
  optional: { en: "Optional", pt: "Opcional", es: "Opcional" },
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
    en: "Others see only your percentage. A moderator sees your weights and photos only if your entry is flagged.",
    pt: "Os outros veem só o seu percentual. Um moderador só vê seus pesos e fotos se sua inscrição for sinalizada.",
    es: "Los demás solo ven tu porcentaje. Un moderador solo ve tus pesos y fotos si tu inscripción se marca.",
  },
});
