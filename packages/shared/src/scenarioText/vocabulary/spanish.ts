import { NO_STACK, SPOT_NAME } from "./english";
import { counting, type Lexicon } from "./lexicon";

const MONEY = "(los |el )?(premios|dinero|cobros|itm)";
const ENDINGS = "(a|an|o|ar|ado|ando)";
const NO_NOUN_BEFORE = "(?<!(pila|stack|subida|apuesta|par|pareja) )";
const FOLDS = `(se (han )?(retira|tira)(n|ron|do)?|folde${ENDINGS}|no van?|pasan)`;

export const SPANISH: Lexicon = {
  positions: {
    UTG: "bajo la pistola|primera posicion",
    UTG1: "utg mas (1|uno)",
    UTG2: "utg mas (2|dos)",
    CO: "corte",
    BTN: "boton|repartidor",
    SB: `${NO_NOUN_BEFORE}(ciega )?(peque(na)?|chica)|cp`,
    BB: `ciega grande|${NO_NOUN_BEFORE}grande|cg`
  },
  vaguePositions: {
    UTG: "posicion (temprana|inicial)|primeras posiciones",
    HJ: "posicion(es)? medias?",
    CO: "posicion (tardia|final)"
  },
  actions: {
    open: `abr(e|ir|io|iendo)|abierto|apertura|opene${ENDINGS}|rob${ENDINGS}`,
    raise: `(me )?sub(e|ir|io|ido|ida|iendo)|raise${ENDINGS}|aument${ENDINGS}|apuesta`,
    limp: `limpe${ENDINGS}|complet${ENDINGS}`,
    call: `(pag|igual|calle|flate)${ENDINGS}|ve( la apuesta)?`,
    threeBet: `(me )?re sub(e|ir|io|ida)|(me )?(3|tri|tre) ?bete${ENDINGS}`,
    shove: `(me )?(pushe|shove|jame|empuj|envid|reste)${ENDINGS}|(me )?(va|voy|ir|apuesta) (con )?todo|(me )?(mete|echa|juega|tira)n? (el resto|todo|all in)`
  },
  minimumRaise: `(subida|apertura) minima|(sube|abre) (al|lo|el) minimo|mini subida|mini? raise${ENDINGS}`,
  stages: {
    LateReg:
      "(registro|inscripcion) tardi[oa]|primeros niveles|fase (inicial|temprana)|(inicio|principio) del torneo",
    Middle: "(fase|etapa) (media|intermedia)|mitad del? torneo",
    Bubble: `burbuja( de ${MONEY}| pura)?|(cerca|a las puertas) del? ${MONEY}|
      a (\\d|uno?|dos|tres|pocos) (puestos? |jugador(es)? )?del? ${MONEY}`,
    HandForHand: "mano por mano",
    manoAMano: "mano a mano",
    ITM: `(en|dentro de) ${MONEY}|burbuja de (la )?mesa final|(tras|despues de|pasada|rota) la burbuja`,
    FinalTable: "mesa final",
    HeadsUp: "cara a cara|uno contra uno"
  },
  tables: { 9: "mesa (llena|completa|larga)", 6: "mesa corta" },
  numbers: {
    ...counting(2, 1, "dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince"),
    ...counting(16, 1, "dieciseis diecisiete dieciocho diecinueve veinte veintiun[oa]? veintidos veintitres"),
    ...counting(24, 1, "veinticuatro veinticinco veintiseis veintisiete veintiocho veintinueve"),
    ...counting(30, 10, "treinta cuarenta cincuenta sesenta setenta ochenta noventa cien(to)?"),
    ...counting(200, 100, "doscient[oa]s trescient[oa]s cuatrocient[oa]s quinient[oa]s seiscient[oa]s")
  },
  ranks: { A: "as", K: "rey", Q: "dama|reina", J: "jota" },
  pairs: {
    ...counting(2, 1, "doses treses cuatros cincos seises sietes ochos nueves"),
    T: "dieces",
    J: "jotas",
    Q: "damas|reinas",
    K: "reyes",
    A: "ases"
  },
  suits: { s: "picas?|espadas?", h: "corazon(es)?", d: "diamantes?", c: "trebol(es)?" },
  markers: {
    hero: "yo|mis?|estoy|soy|tengo|llevo|hago|voy|abro|(re )?subo|debo|deberia|heroe|conmigo",
    villain:
      "villanos?|rival(es)?|oponentes?|alguien|todos|los demas|el resto|(stack|pila) medi[oa]|promedio",
    versus: "contra|ante|frente al?|tras|enfrent(o|ando)",
    defend: "defensa|defender|defiendo|defendiendo",
    with: "con|tienen?|tenemos|reparten|recibo",
    stack: "pila|fichas",
    effective: "efectiv[oa]s?|cada uno",
    to: "a|hasta|por",
    and: "y|e|luego|pero|cuando|despues|entonces",
    bigBlinds: "ciegas( grandes)?",
    times: "veces",
    half: "y medi[oa]",
    seats: "asientos",
    players: "jugadores|personas",
    tableOf: `mesa (de|para|con${NO_STACK})`,
    left: "queda(n|mos)|restantes",
    pair: "par(eja)?( de (mano|bolsillo))?",
    suited: "(del )?mismo palo|suitead[oa]s?|de color",
    offsuit: "(distinto|diferente) palo|palos (distintos|diferentes)",
    fold: FOLDS,
    not: "nadie|sin|fuera de|lejos de",
    blindBattle: "(guerra|batalla|duelo) de ciegas|ciega (contra|vs) ciega",
    firstToAct: "hablo (el )?primero|primero en (hablar|actuar)",
    unknown: "(jugadores )?(por (hablar|actuar)|(por )?detras)|antes de la burbuja",
    filler: `(spots?|situacion|ejercicio|escenario) de (${SPOT_NAME}|robo|resubida)|el|la|los|las|un|una|de|del|al|en|desde|sobre|que|se|le|lo|su|es|esta|estamos|somos|hay|ya|solo|
      tambien|si|o|como|hace|hacen|hacer|ha|va|quiero|quisiera|dame|crea|genera|por favor|
      practicar|entrenar|estudiar|jugar|juego|jugando|situacion|escenario|ejercicio|mano|cartas|mesa|torneo|fase|
      posicion|titulo|sentado|llega|viene|toca|toque|hablar|antes|primero|directo|directamente|plena|durante|bote|
      jugador|(todos|los demas) ${FOLDS}|nadie (ha )?(abre|abierto|sube|subido|entra(do)?)`
  }
};
