export type ProfileParamList = {
  About: undefined;
};
