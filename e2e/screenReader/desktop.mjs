import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import {
  chownSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { promisify } from "node:util";

// The desktop's programs are not meant to run as root.
const NOBODY = 65534;
const USER = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : {};

/** An X display with a session bus, a silent sound card and a home of its own. */
export const startDesktop = async () => {
  const home = mkdtempSync(join(tmpdir(), "screen-reader-"));
  const own = (path) => USER.uid && chownSync(path, USER.uid, USER.gid);
  own(home);
  const env = {
    PATH: process.env.PATH,
    HOME: home,
    XDG_RUNTIME_DIR: home,
    XDG_DATA_HOME: home,
    GSETTINGS_BACKEND: "memory",
    ACCESSIBILITY_ENABLED: "1",
    LANG: "C.UTF-8",
    LANGUAGE: "en",
  };
  const options = { ...USER, env, cwd: home };
  const programs = [];

  const launch = async (name, ...args) => {
    const program = spawn(name, args, {
      ...options,
      detached: true,
      stdio: ["ignore", "pipe", "ignore"],
    });
    await once(program, "spawn");
    programs.push(program);
    return program;
  };
  const firstLineOf = async (...command) => {
    const { stdout } = await launch(...command);
    return String(await once(stdout, "data")).trim();
  };

  const stop = async () => {
    for (const program of programs.toReversed()) {
      if (program.exitCode !== null || program.signalCode) continue;
      // Xvfb must remove its socket; the others leave nothing outside the home.
      process.kill(
        -program.pid,
        program === programs[0] ? "SIGTERM" : "SIGKILL",
      );
      await once(program, "exit");
    }
    rmSync(home, { recursive: true, force: true, maxRetries: 3 });
  };

  try {
    env.DISPLAY = `:${await firstLineOf("Xvfb", "-displayfd", "1", "-noreset", "-screen", "0", "1280x900x24")}`;
    env.DBUS_SESSION_BUS_ADDRESS = await firstLineOf(
      "dbus-daemon",
      "--session",
      "--print-address",
    );
    await launch(
      "pulseaudio",
      "-n",
      "--exit-idle-time=-1",
      "--load=module-null-sink",
      "--load=module-native-protocol-unix",
    );
    await launch("openbox");
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    home,
    launch,
    stop,
    run: (name, ...args) => promisify(execFile)(name, args, options),
    writeFile: (path, text) => {
      const file = join(home, path);
      mkdirSync(dirname(file));
      writeFileSync(file, text);
      [dirname(file), file].forEach(own);
    },
  };
};
