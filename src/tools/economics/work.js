import * as v from "valibot";

export const TOPICS = ["budget", "market", "costs"];

export const initialWork = {
  topic: "market",
  budget: {
    income: "120",
    priceA: "8",
    priceB: "5",
    newIncome: "",
    newPriceA: "10",
    newPriceB: "",
  },
  market: {
    demandSlope: "-2",
    demandBase: "120",
    supplySlope: "4",
    supplyBase: "-60",
    demandShift: "36",
    supplyShift: "",
  },
  costs: { revenue: "30q−q²", cost: "6q+80" },
};

const textsLike = (example) =>
  v.object(v.entriesFromList(Object.keys(example), v.string()));

export const schema = v.object({
  topic: v.picklist(TOPICS),
  budget: textsLike(initialWork.budget),
  market: textsLike(initialWork.market),
  costs: textsLike(initialWork.costs),
});
