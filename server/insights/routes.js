import { insightsQuerySchema } from '@bunkside/rules/insights.js';
import { parseInput } from '../http/input.js';
import { allowAccess } from '../sessions/accessRules.js';
import { buildInsightReport } from './report.js';

export function registerInsightRoutes(server, context) {
  server.get('/insights', allowAccess('owner'), ({ session, query }) =>
    buildInsightReport(context, session, parseInput(insightsQuerySchema, query).days),
  );
}
