import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const partnerTexts = defineTexts("trainingPartners", {
  trainedWith: { en: "Trained with", pt: "Treinou com", es: "Entrenaste con" },
  addFriends: { en: "Add friends", pt: "Marcar amigos", es: "Añadir amigos" },
  wasBesideYou: { en: "Was beside you", pt: "Estava ao seu lado", es: "Iba a tu lado" },
  tag: { en: "Tag", pt: "Marcar", es: "Etiquetar" },
  tagged: { en: "Tagged", pt: "Marcado", es: "Etiquetado" },
  noFriends: {
    en: "No friends to tag yet",
    pt: "Ainda sem amigos para marcar",
    es: "Aún no hay amigos que etiquetar",
  },
  noFriendsBody: {
    en: "Find them in the Social tab, and tag them here later.",
    pt: "Encontre-os na aba Social e marque-os aqui depois.",
    es: "Búscalos en la pestaña Social y etiquétalos aquí después.",
  },
  ownTags: { en: "Tags of you", pt: "Suas marcações", es: "Tus etiquetas" },
  noTags: { en: "No tags", pt: "Nenhuma marcação", es: "Sin etiquetas" },
  noTagsBody: {
    en: "When a friend tags you in an activity, you can remove the tag here.",
    pt: "Quando um amigo marcar você em uma atividade, dá para remover a marcação aqui.",
    es: "Cuando un amigo te etiquete en una actividad, podrás quitar la etiqueta aquí.",
  },
  removeQuestion: {
    en: "Remove this tag?",
    pt: "Remover esta marcação?",
    es: "¿Quitar esta etiqueta?",
  },
  removeMeaning: {
    en: "You can't be tagged in this activity again.",
    pt: "Ninguém poderá marcar você de novo nesta atividade.",
    es: "No podrán volver a etiquetarte en esta actividad.",
  },
  taggedYou: {
    en: "{{name}} tagged you in an activity",
    pt: "{{name}} marcou você em uma atividade",
    es: "{{name}} te etiquetó en una actividad",
  },
});

defineRefusals("trainingPartnerRefusals", {
  TAG_REMOVED: {
    en: "This friend has removed their tag.",
    pt: "Essa pessoa removeu a própria marcação.",
    es: "Esta persona ha quitado su etiqueta.",
  },
  TOO_MANY_TAGS: {
    en: "An activity can have 30 tags.",
    pt: "Uma atividade pode ter 30 marcações.",
    es: "Una actividad puede tener 30 etiquetas.",
  },
});
