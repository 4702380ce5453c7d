import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DesignParams } from '../../features/dress/designParams';

export type BenchParamList = {
  Bench: undefined;
  Designs: undefined;
  MarkOut: undefined;
};

export type AtlasParamList = {
  Atlas: undefined;
  AtlasEntry: { entryId: string };
  Glossary: undefined;
  Handbook: undefined;
  Chapter: { chapterId: string };
};

export type LogParamList = {
  Log: undefined;
  Stones: undefined;
  StoneDetail: { stoneId: string };
};

export type TestParamList = {
  Test: undefined;
  Question: undefined;
  TestResult: { attemptId: string };
  AtlasEntry: AtlasParamList['AtlasEntry'];
};

export type TabParamList = {
  BenchTab: NavigatorScreenParams<BenchParamList> | undefined;
  AtlasTab: NavigatorScreenParams<AtlasParamList> | undefined;
  ProofTab: undefined;
  LogTab: NavigatorScreenParams<LogParamList> | undefined;
  TestTab: NavigatorScreenParams<TestParamList> | undefined;
};

/** Tabs, and the screens that cover the tab bar. */
export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Opens the entry or unsaved form with entryId, or else a new entry with the other values. */
  LogEntry:
    | {
        entryId?: string;
        designParams?: DesignParams;
        stoneId?: string;
        proofId?: string;
        /** Set by StoneForm when it returns to the open form. */
        createdStoneId?: string;
      }
    | undefined;
  /** Edits the stone with stoneId, or else creates a stone. */
  StoneForm: { stoneId?: string; initialName?: string; isForLogEntry?: boolean } | undefined;
  MillingHours: { stoneId: string } | undefined;
  ProofDetail: { proofId: string };
  Calibration: undefined;
  Settings: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type BenchScreenProps<Name extends keyof BenchParamList> = CompositeScreenProps<
  NativeStackScreenProps<BenchParamList, Name>,
  RootScreenProps<'Tabs'>
>;

export type AtlasScreenProps<Name extends keyof AtlasParamList> = CompositeScreenProps<
  NativeStackScreenProps<AtlasParamList, Name>,
  RootScreenProps<'Tabs'>
>;

export type LogScreenProps<Name extends keyof LogParamList> = CompositeScreenProps<
  NativeStackScreenProps<LogParamList, Name>,
  RootScreenProps<'Tabs'>
>;

export type TestScreenProps<Name extends keyof TestParamList> = CompositeScreenProps<
  NativeStackScreenProps<TestParamList, Name>,
  RootScreenProps<'Tabs'>
>;
