export const help = [
  {
    en: "$t(economics.topics.budget): type an income and two prices. An income of 60 buys at most 15 of a good that costs 4. A new income or price can be an amount, or a change such as +10%.",
    nl: "$t(economics.topics.budget): typ een inkomen en twee prijzen. Met een inkomen van 60 koop je hoogstens 15 stuks van 4 euro. Een nieuw inkomen of een nieuwe prijs is een bedrag, of een verandering zoals +10%.",
  },
  {
    en: "$t(economics.topics.market): type the numbers of demand and supply to get the equilibrium. A shift of 10 is ten more at every price, and 10% is 1.1 times as much.",
    nl: "$t(economics.topics.market): typ de getallen van vraag en aanbod voor het evenwicht. Een verschuiving van 10 is tien meer bij elke prijs, en 10% is 1,1 keer zoveel.",
  },
  {
    en: "$t(economics.topics.costs): type revenue and cost as formulas in q. With 12q and 7q+1000, you break even when q is 200.",
    nl: "$t(economics.topics.costs): typ opbrengst en kosten als formules met q. Bij 12q en 7q+1000 is de break-evenafzet 200.",
  },
];
