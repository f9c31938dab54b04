CREATE TABLE "deletion_markers" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"deleted_requested_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"method" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identities_method_subject_pk" PRIMARY KEY("method","subject")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"code_tries_left" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_method" text NOT NULL,
	"email" text,
	"created_at" timestamp with time zone NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"record_count" integer DEFAULT 0 NOT NULL,
	"submissions_watched" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_addresses" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"sealed_token" text NOT NULL,
	CONSTRAINT "calendar_addresses_by_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sealed_url" text NOT NULL,
	"next_read_at" timestamp with time zone NOT NULL,
	CONSTRAINT "feeds_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "google_grants" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sealed_refresh_token" text NOT NULL,
	"pushed_revision" bigint DEFAULT 0 NOT NULL,
	"pushed_list_id" text,
	"pushed_time_zone" text,
	"next_push_at" timestamp with time zone,
	"failing_since" timestamp with time zone,
	"tally" json DEFAULT '{}'::json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pushed_tasks" (
	"user_id" uuid NOT NULL,
	"submission_id" uuid NOT NULL,
	"list_id" text NOT NULL,
	"task_id" text,
	"sent" json NOT NULL,
	CONSTRAINT "pushed_tasks_user_id_submission_id_pk" PRIMARY KEY("user_id","submission_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"uses" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"entity" text NOT NULL,
	"deleted" boolean NOT NULL,
	"record" json NOT NULL,
	"stamps" json NOT NULL,
	"change_ids" json NOT NULL,
	CONSTRAINT "records_user_id_id_entity_pk" PRIMARY KEY("user_id","id","entity")
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_addresses" ADD CONSTRAINT "calendar_addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feeds" ADD CONSTRAINT "feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "google_grants" ADD CONSTRAINT "google_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushed_tasks" ADD CONSTRAINT "pushed_tasks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_by_user" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_links_by_email" ON "sign_in_links" USING btree ("email");--> statement-breakpoint
CREATE INDEX "feeds_by_next_read" ON "feeds" USING btree ("next_read_at");--> statement-breakpoint
CREATE INDEX "google_grants_by_next_push" ON "google_grants" USING btree ("next_push_at");--> statement-breakpoint
CREATE INDEX "records_by_revision" ON "records" USING btree ("user_id","revision");