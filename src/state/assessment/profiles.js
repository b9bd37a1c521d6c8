import * as v from "valibot";
import { create } from "zustand";
import { TOOL_IDS } from "../../catalogue.js";
import { newId } from "../../device/random.js";
import { i18n } from "../../language/i18n.js";
import { writeOrHold, read } from "../records.js";
import { distinctTitle } from "../titles.js";

export const profileSchema = v.object({
  id: v.string(),
  name: v.string(),
  allowedToolIds: v.array(v.picklist(TOOL_IDS)),
  derivativesAllowed: v.boolean(),
});

/** The first profile is the chosen one. */
export const useProfiles = create(() => ({ profiles: null }));

export const profileName = (profile) =>
  profile?.name.trim() || i18n.t("assessment.defaultName");

export const newProfile = (name = "") => ({
  id: newId(),
  name,
  allowedToolIds: TOOL_IDS,
  derivativesAllowed: false,
});

export const loadProfiles = async () => {
  if (useProfiles.getState().profiles) return;
  const schema = v.array(v.fallback(profileSchema, null));
  const stored = (await read("profiles", schema))?.filter(Boolean);
  useProfiles.setState({ profiles: stored?.length ? stored : [newProfile()] });
};

const others = ({ id }) =>
  useProfiles.getState().profiles.filter((profile) => profile.id !== id);

const setProfiles = (profiles) => {
  useProfiles.setState({ profiles });
  return writeOrHold("profiles", profiles);
};

export const otherProfileNames = (profile) => others(profile).map(profileName);

/** Adds or changes `profile`, and chooses it. A name that is taken gets a number. */
export const putProfile = (profile) => {
  const shown = profileName(profile);
  const distinct = distinctTitle(shown, otherProfileNames(profile));
  const name = distinct === shown ? profile.name : distinct;
  return setProfiles([{ ...profile, name }, ...others(profile)]);
};

export const removeProfile = (profile) => setProfiles(others(profile));
