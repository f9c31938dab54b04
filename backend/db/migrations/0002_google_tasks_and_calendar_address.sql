CREATE TABLE "calendar_addresses" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"sealed_token" text NOT NULL,
	CONSTRAINT "calendar_addresses_by_token" UNIQUE("token_hash")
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
ALTER TABLE "calendar_addresses" ADD CONSTRAINT "calendar_addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "google_grants" ADD CONSTRAINT "google_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushed_tasks" ADD CONSTRAINT "pushed_tasks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "google_grants_by_next_push" ON "google_grants" USING btree ("next_push_at");