import { requireServerPrerequisites } from './prerequisites';

requireServerPrerequisites();
