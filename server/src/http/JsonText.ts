/** A response body that is already serialised, and is sent without parsing. */
export class JsonText {
  constructor(readonly text: string) {}
}
