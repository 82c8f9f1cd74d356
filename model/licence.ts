export interface LicenceNotice {
  name: string;
  version?: string;
  /** SPDX identifier, where one applies. */
  licence: string;
  url?: string;
  text: string;
}
