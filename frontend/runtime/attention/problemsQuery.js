/** Its data is the whole response of `GET /problems`. */
export const PROBLEMS_QUERY_KEY = ['problems'];
