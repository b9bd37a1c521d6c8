export const help = [
  {
    en: "“$t(algebra.expand)” multiplies out brackets and joins powers.",
    nl: "‘$t(algebra.expand)’ werkt haakjes uit en neemt machten samen.",
    example: "(2x-3)^2=4x^2-12x+9",
  },
  {
    en: "“$t(algebra.factor)” writes an expression as a product, and a whole number as a product of primes. It also adds and cancels fractions.",
    nl: "‘$t(algebra.factor)’ schrijft een uitdrukking als product, en een geheel getal als product van priemgetallen. Het telt ook breuken op en vereenvoudigt ze.",
    example: "x^2-9=(x-3)(x+3)",
  },
  {
    en: "“$t(algebra.compare)” checks your own step: type the expression before and after it. If they differ, you get a number that shows it.",
    nl: "Met ‘$t(algebra.compare)’ controleer je een eigen stap: typ de uitdrukking ervoor en erna. Als ze verschillen, krijg je een getal waaruit dat blijkt.",
  },
];
