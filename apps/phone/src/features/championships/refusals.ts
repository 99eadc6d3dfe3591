import { defineRefusals } from "../../i18n/failureText";

defineRefusals("championshipRefusals", {
  CHAMPIONSHIP_STATE: {
    en: "That can't be done at this stage of the championship.",
    pt: "Isso não é possível nesta fase do campeonato.",
    es: "Eso no se puede hacer en esta fase del campeonato.",
  },
  CHAMPIONSHIP_FULL: {
    en: "The last place has just gone.",
    pt: "A última vaga acabou de ser ocupada.",
    es: "Se acaba de ocupar la última plaza.",
  },
  TERMS_FROZEN: {
    en: "Someone has entered, so the terms can't change.",
    pt: "Alguém já se inscreveu, então os termos não podem mudar.",
    es: "Alguien se ha apuntado, así que las bases no pueden cambiar.",
  },
  ALREADY_OVER: {
    en: "Its end has passed. Choose later dates.",
    pt: "O fim já passou. Escolha datas posteriores.",
    es: "Su fin ya pasó. Elige fechas posteriores.",
  },
  FLAGS_UNDECIDED: {
    en: "Some flagged entries still await a moderator.",
    pt: "Ainda há inscrições sinalizadas aguardando um moderador.",
    es: "Aún hay inscripciones marcadas esperando a un moderador.",
  },
  TOO_MANY_ANNOUNCEMENTS: {
    en: "A championship takes at most 50 announcements.",
    pt: "Um campeonato aceita no máximo 50 avisos.",
    es: "Un campeonato admite como máximo 50 avisos.",
  },
  NOT_ELIGIBLE: {
    en: "You must be 18 or older, with a BMI of at least 18.5.",
    pt: "É preciso ter 18 anos ou mais e IMC de pelo menos 18,5.",
    es: "Debes tener 18 años o más y un IMC de al menos 18,5.",
  },
  NOT_COMPETING: {
    en: "Your entry is no longer competing.",
    pt: "Sua inscrição não está mais na disputa.",
    es: "Tu inscripción ya no compite.",
  },
  STALE_PROOF_CODE: {
    en: "That code has expired. Open the weigh-in again for a new one.",
    pt: "Esse código expirou. Abra a pesagem de novo para ter outro.",
    es: "Ese código ha caducado. Abre de nuevo el pesaje para tener otro.",
  },
  NEEDS_TEAM: {
    en: "Create or join a team first.",
    pt: "Primeiro crie uma equipe ou entre em uma.",
    es: "Primero crea un equipo o únete a uno.",
  },
  IN_A_TEAM: {
    en: "Leave your team first.",
    pt: "Primeiro saia da sua equipe.",
    es: "Primero sal de tu equipo.",
  },
  TEAM_FULL: {
    en: "This team is full.",
    pt: "Esta equipe está cheia.",
    es: "Este equipo está completo.",
  },
  UNKNOWN_INVITATION: {
    en: "No team has this code. Ask a member for the current one.",
    pt: "Nenhuma equipe tem este código. Peça o atual a um membro.",
    es: "Ningún equipo tiene este código. Pide el actual a un miembro.",
  },
  NO_APPEAL: {
    en: "A rejection can be appealed only once.",
    pt: "Só é possível recorrer uma vez.",
    es: "Solo se puede apelar una vez.",
  },
  NOT_FLAGGED: {
    en: "This activity is no longer flagged.",
    pt: "Esta atividade não está mais sinalizada.",
    es: "Esta actividad ya no está marcada.",
  },
});
