/** Why a phone could not reach the server at this address, or null. Release builds refuse plain HTTP. */
function faultOf(address, isRelease) {
  if (!address) return "is not set";
  const allowed = isRelease ? ["https:"] : ["https:", "http:"];
  if (!URL.canParse(address) || !allowed.includes(new URL(address).protocol))
    return "must start with https://";
  return null;
}

/** Makes Metro refuse to bundle a phone app that could never sign in. */
module.exports = (metro, { argv, env } = process) => {
  // `expo export` only shows that the bundles compile. Gradle and Xcode run `expo export:embed`.
  if (argv.includes("export")) return metro;

  const getTransformOptions = (entryFiles, bundle, getDependencies) => {
    const fault = bundle.platform !== "web" && faultOf(env.EXPO_PUBLIC_API_URL?.trim(), !bundle.dev);
    if (fault) {
      throw new Error(
        `EXPO_PUBLIC_API_URL ${fault}. Put your server's address in apps/mobile/.env (see docs/phones.md), or use \`npm run dev\`.`
      );
    }
    return metro.transformer.getTransformOptions(entryFiles, bundle, getDependencies);
  };
  return { ...metro, transformer: { ...metro.transformer, getTransformOptions } };
};
