export const selectIsLoaded = state => state.isLoaded;
export const selectStorageProblems = state => state.problems;
export const selectUserData = state => state.data;

export const selectSettings = state => state.data.settings;
export const selectVehicles = state => state.data.vehicles;
export const selectChargeSessions = state => state.data.chargeSessions;
export const selectTrips = state => state.data.trips;
export const selectMaintenanceItems = state => state.data.maintenanceItems;
export const selectReadingProgress = state => state.data.readingProgress;
export const selectBookmarks = state => state.data.bookmarks;
export const selectQuizAttempts = state => state.data.quizAttempts;
export const selectRoadmapChecks = state => state.data.roadmapChecks;
export const selectUnlockedAchievements = state => state.data.achievements;
