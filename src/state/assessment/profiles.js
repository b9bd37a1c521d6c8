import * as v from "valibot";
import { create } from "zustand";
import { TOOL_IDS } from "../../catalogue.js";
import { newId } from "../../device/random.js";
import { i18n } from "../../language/i18n.js";
import { keep, read } from "../records.js";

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
  return keep("profiles", profiles);
};

/** Adds or changes `profile`, and chooses it. */
export const putProfile = (profile) =>
  setProfiles([profile, ...others(profile)]);

export const removeProfile = (profile) => setProfiles(others(profile));
