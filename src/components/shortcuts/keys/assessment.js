import { DELETE } from "../deleteKey.js";

export const assessment = {
  "assessment.profile": ["r"],
  "assessment.derivatives": ["d"],
  "assessment.newProfile": ["n"],
  "assessment.deleteProfile": [DELETE],
  "assessment.start": ["s"],
  "assessment.practise": ["p"],
  "assessment.end": ["e"],
  "assessment.endPractice": ["E"],
  "assessment.endWithoutCode": ["C"],
  "assessment.log.earlier": ["l"],
  "assessment.guide.title": ["i"],
};
