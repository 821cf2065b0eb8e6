type Genus = {
  /** The Latin name, as in Master.species. */
  genus: string;
  commonName: string;
  /** Further names that users and laboratory files give, without diacritics. */
  aliases: readonly string[];
  /** Species codes of the International Tree-Ring Data Bank, separated by spaces. */
  speciesCodes: string;
};

export const GENERA: readonly Genus[] = [
  {
    genus: 'Abies',
    commonName: 'Fir',
    aliases: ['tanne', 'sapin'],
    speciesCodes:
      'ABAL ABAM ABBA ABBI ABBO ABCE ABCI ABCO ABDE ABDU ABFO ABJA ABLA ABMA ABNO ABPI ABPN ' +
      'ABPR ABSB ABSP',
  },
  {
    genus: 'Acer',
    commonName: 'Maple',
    aliases: ['ahorn'],
    speciesCodes: 'ACPS ACRU ACSA ACSH ACSP',
  },
  { genus: 'Alnus', commonName: 'Alder', aliases: ['erle'], speciesCodes: 'ALGL ALIN ALSP' },
  {
    genus: 'Betula',
    commonName: 'Birch',
    aliases: ['birke'],
    speciesCodes: 'BEAL BELE BEPU BESP BEUT',
  },
  {
    genus: 'Callitropsis',
    commonName: 'Nootka cypress',
    aliases: ['yellow cedar', 'alaska cedar'],
    speciesCodes: 'CANO',
  },
  { genus: 'Calocedrus', commonName: 'Incense cedar', aliases: [], speciesCodes: 'CADE' },
  { genus: 'Carya', commonName: 'Hickory', aliases: [], speciesCodes: 'CYGL CYOV CYTE' },
  { genus: 'Castanea', commonName: 'Chestnut', aliases: [], speciesCodes: 'CADN CASA' },
  {
    genus: 'Cedrus',
    commonName: 'Cedar',
    aliases: ['deodar'],
    speciesCodes: 'CDAT CDBR CDDE CDLI',
  },
  { genus: 'Cercocarpus', commonName: 'Mountain mahogany', aliases: [], speciesCodes: 'CRLE' },
  {
    genus: 'Chamaecyparis',
    commonName: 'False cypress',
    aliases: ['atlantic white cedar', 'port orford cedar', 'hinoki'],
    speciesCodes: 'CHLA CHNO CHOB CHTH',
  },
  { genus: 'Cryptomeria', commonName: 'Japanese cedar', aliases: ['sugi'], speciesCodes: 'CMJA' },
  { genus: 'Cupressus', commonName: 'Cypress', aliases: [], speciesCodes: 'CUCH CUSE' },
  {
    genus: 'Fagus',
    commonName: 'Beech',
    aliases: ['buche', 'hetre', 'beuk'],
    speciesCodes: 'FAGR FAOR FASP FASY',
  },
  { genus: 'Fokienia', commonName: 'Fujian cypress', aliases: [], speciesCodes: 'FOHO' },
  { genus: 'Fraxinus', commonName: 'Ash', aliases: ['esche'], speciesCodes: 'FRAM FREX FRNI FRSP' },
  { genus: 'Juglans', commonName: 'Walnut', aliases: [], speciesCodes: 'JGNI JGRE' },
  {
    genus: 'Juniperus',
    commonName: 'Juniper',
    aliases: ['eastern red cedar', 'eastern redcedar'],
    speciesCodes: 'JUCO JUEX JUOC JUOS JUPH JUPR JURE JUSC JUSP JUTH JUTI JUTU JUVI',
  },
  {
    genus: 'Larix',
    commonName: 'Larch',
    aliases: ['tamarack', 'larche', 'meleze'],
    speciesCodes: 'LADE LAGM LAGR LALA LALY LAOC LASI LASP',
  },
  {
    genus: 'Liriodendron',
    commonName: 'Tulip tree',
    aliases: ['tuliptree', 'tulip poplar', 'yellow poplar'],
    speciesCodes: 'LITU',
  },
  {
    genus: 'Picea',
    commonName: 'Spruce',
    aliases: ['fichte', 'epicea'],
    speciesCodes:
      'PCAB PCCH PCCR PCEN PCGL PCGN PCLI PCMA PCOB PCOM PCPU PCRU PCSH PCSI PCSM PCSN PCSP ' +
      'PCTI PIMT PIMX',
  },
  {
    genus: 'Pinus',
    commonName: 'Pine',
    aliases: ['pinyon', 'pinon', 'ponderosa', 'bristlecone', 'kiefer'],
    speciesCodes:
      'PIAL PIAM PIAR PIAZ PIBA PIBN PIBR PICE PICL PICM PICO PICU PIDE PIEC PIED PIEL PIEN ' +
      'PIFL PIGE PIGR PIHA PIHE PIHR PIJE PIKE PIKO PILA PILE PILO PIMA PIMC PIMG PIMK PIMO ' +
      'PIMR PIMU PIMZ PINI PINL PIOO PIPA PIPC PIPE PIPI PIPN PIPO PIPS PIPT PIPU PIRE PIRI ' +
      'PIRO PIRU PISA PISF PISI PISP PIST PISY PITA PITB PITE PITW PIUN PIVI PIWA',
  },
  { genus: 'Platanus', commonName: 'Plane', aliases: [], speciesCodes: 'PLRA' },
  {
    genus: 'Populus',
    commonName: 'Poplar',
    aliases: ['aspen', 'cottonwood'],
    speciesCodes: 'PPCI PPDE PPFR PPGR PPSP PPTR',
  },
  {
    genus: 'Pseudotsuga',
    commonName: 'Douglas-fir',
    aliases: ['douglas spruce', 'oregon pine'],
    speciesCodes: 'PSMA PSME PSSI',
  },
  {
    genus: 'Quercus',
    commonName: 'Oak',
    aliases: ['eiche', 'chene', 'eik', 'chestnut oak', 'q robur', 'q petraea'],
    speciesCodes:
      'QUAL QUCE QUCO QUDG QUFA QUFR QUGA QUIL QUKE QULO QULY QUMA QUMO QUMU QUPA QUPE QUPR ' +
      'QUPU QURO QURU QUSP QUST QUVE',
  },
  { genus: 'Sequoia', commonName: 'Coast redwood', aliases: [], speciesCodes: 'SESE' },
  { genus: 'Sequoiadendron', commonName: 'Giant sequoia', aliases: [], speciesCodes: 'SEGI' },
  {
    genus: 'Taxodium',
    commonName: 'Bald cypress',
    aliases: ['baldcypress', 'montezuma cypress'],
    speciesCodes: 'TADI TAMU',
  },
  { genus: 'Taxus', commonName: 'Yew', aliases: [], speciesCodes: 'TABA' },
  { genus: 'Tectona', commonName: 'Teak', aliases: [], speciesCodes: 'TEGR' },
  { genus: 'Tetracentron', commonName: 'Spur-leaf', aliases: [], speciesCodes: 'TESI' },
  {
    genus: 'Thuja',
    commonName: 'Arborvitae',
    aliases: [
      'western red cedar',
      'western redcedar',
      'northern white cedar',
      'eastern white cedar',
    ],
    speciesCodes: 'THOC THPL',
  },
  {
    genus: 'Tilia',
    commonName: 'Lime',
    aliases: ['linden', 'basswood'],
    speciesCodes: 'TICO TISP',
  },
  {
    genus: 'Tsuga',
    commonName: 'Hemlock',
    aliases: [],
    speciesCodes: 'TSCA TSCR TSDI TSDU TSHE TSME',
  },
  { genus: 'Ulmus', commonName: 'Elm', aliases: ['ulme'], speciesCodes: 'ULGL ULSP ULWA' },
];
