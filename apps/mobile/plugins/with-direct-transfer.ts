// Lets Android copy the diary straight to a new phone, and keeps it out of Google's cloud backup.
// `allowBackup: false` would stop the transfer too, on some makers' phones.
import { join } from "node:path";
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML } from "expo/config-plugins";
import type { ConfigPlugin } from "expo/config-plugins";

// Android goes through each domain by itself, so "root" does not stand for the others.
const DOMAINS = ["root", "file", "database", "sharedpref"];
const ALL_DOMAINS = [...DOMAINS, ...DOMAINS.map((domain) => `device_${domain}`), "external"];

const wholeOf = (domain: string): XML.XMLObject => ({ $: { domain, path: "." } });
const NOTHING = { exclude: ALL_DOMAINS.map(wholeOf) };
// Two phones with one installation's id would remove each other's files from a shared folder.
const THIS_INSTALLATION = { $: { domain: "file", path: "this-installation" } };

/** Each file in `res/xml`, by the manifest's attribute that names it. */
const RULES = {
  // Android 12 and later. The database and the photos are both in the "file" domain.
  "android:dataExtractionRules": {
    name: "data_extraction_rules",
    xml: {
      "data-extraction-rules": {
        "cloud-backup": NOTHING,
        "device-transfer": { include: wholeOf("file"), exclude: THIS_INSTALLATION },
      },
    },
  },
  // Earlier versions have one set of rules for both routes.
  "android:fullBackupContent": { name: "backup_rules", xml: { "full-backup-content": NOTHING } },
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app", "src", "main", "res", "xml");
      for (const { name, xml } of Object.values(RULES))
        await XML.writeXMLAsync({ path: join(folder, `${name}.xml`), xml });
      return mod;
    },
  ]);

const withDirectTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [attribute, { name }] of Object.entries(RULES)) $[attribute] = `@xml/${name}`;
    return mod;
  });

export default withDirectTransfer;
